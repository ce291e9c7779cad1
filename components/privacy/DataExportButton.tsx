import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { useDataExport } from './useDataExport';

export function DataExportButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { isExporting, exportData } = useDataExport();
  return (
    <Button
      label={isExporting ? t('privacy.export.preparing') : label}
      icon="download-outline"
      variant="secondary"
      isBusy={isExporting}
      onPress={exportData}
    />
  );
}

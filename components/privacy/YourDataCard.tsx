import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useGetDeletionRequestQuery } from '@/store/api/privacyApi';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { useDataExport } from './useDataExport';

function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { primary } = useThemeColors();
  const { isExporting, exportData } = useDataExport();
  return (
    <ListRow
      title={t('privacy.export.action')}
      detail={t(isExporting ? 'privacy.export.preparing' : 'privacy.export.detail')}
      trailing={isExporting ? <ActivityIndicator aria-hidden color={primary} /> : undefined}
      hasChevron={!isExporting}
      onPress={exportData}
    />
  );
}

function DeletionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useGetDeletionRequestQuery().currentData?.status;
  const openDeletion = (): void => navigation.navigate('DataDeletion');

  if (status !== 'pending' && status !== 'declined') {
    return <ListRow title={t('privacy.row.request')} titleColor="danger" onPress={openDeletion} />;
  }
  return (
    <ListRow
      title={t('privacy.row.existing')}
      trailing={<StatusChip label={t(`privacy.row.${status}`)} tone={status === 'pending' ? 'warning' : 'neutral'} />}
      onPress={openDeletion}
    />
  );
}

/** Export and deletion. Neither needs a property. */
export function YourDataCard(): ReactElement {
  return (
    <RowCard>
      <DataExportRow />
      <DeletionRow />
    </RowCard>
  );
}

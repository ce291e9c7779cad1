import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionState } from '@/services/device/permissions';
import type { PhotoSourceName } from '@/store/issues/photoSources';
import { CameraIllustration } from '../../common/illustrations/CameraIllustration';
import { PermissionExplainer } from '../../common/PermissionExplainer';

interface PhotoPermissionExplainerProps {
  sourceName: PhotoSourceName;
  state: Exclude<PermissionState, 'granted'>;
  onAllow: () => void;
  onSkip: () => void;
}

export function PhotoPermissionExplainer({
  sourceName,
  state,
  ...actions
}: PhotoPermissionExplainerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionExplainer
      picture={<CameraIllustration />}
      title={t(`issues.permission.${sourceName}.title`)}
      message={t(`issues.permission.${sourceName}.${state}`)}
      allowLabel={t(`issues.permission.${sourceName}.allow`)}
      isBlocked={state === 'blocked'}
      hasSettingsLink={state === 'denied'}
      {...actions}
    />
  );
}

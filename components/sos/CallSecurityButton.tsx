import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { createPhoneUrl } from '@/utils/contactUrls';
import { Button } from '../common/Button';

const NO_BREAK_SPACE = '\u00a0';

interface CallSecurityButtonProps {
  phoneNumber: string;
  isMainAction?: boolean;
}

export function CallSecurityButton({ phoneNumber, isMainAction }: CallSecurityButtonProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Button
      label={t('sos.call', { number: phoneNumber.replaceAll(' ', NO_BREAK_SPACE) })}
      accessibilityLabel={t('sos.call', { number: phoneNumber })}
      icon="call"
      variant={isMainAction ? 'sos' : 'secondary'}
      onPress={() => openUrl(createPhoneUrl(phoneNumber))}
    />
  );
}

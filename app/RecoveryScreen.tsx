import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EstateIllustration } from '@/components/common/illustrations/EstateIllustration';
import { MessageState } from '@/components/common/MessageState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { ToastHost } from '@/components/common/ToastHost';
import { SecurityContactOffer } from '@/components/sos/SecurityContactOffer';
import { useAppSelector } from '@/hooks/useStore';
import { selectSecurityContact } from '@/store/sos/securityContactSlice';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const hasSecurityContact = useAppSelector(selectSecurityContact) !== undefined;
  return (
    <Screen footer={hasSecurityContact && <SecurityContactOffer />}>
      <ScrollContent>
        <MessageState
          picture={<EstateIllustration />}
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button label={t('common.tryAgain')} onPress={() => resetErrorBoundary()} />
        </MessageState>
      </ScrollContent>
      <ToastHost />
    </Screen>
  );
}

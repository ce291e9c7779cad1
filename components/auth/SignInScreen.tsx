import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectSessionEndReason } from '@/store/session/sessionSlice';
import { selectSecurityContact } from '@/store/sos/securityContactSlice';
import { Banner } from '../common/Banner';
import { FormContent } from '../common/FormContent';
import { EstateIllustration } from '../common/illustrations/EstateIllustration';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { SecurityContactOffer } from '../sos/SecurityContactOffer';
import { Brand } from './Brand';
import { SignInForm } from './SignInForm';

// On a shorter screen the picture would push the Sign in button out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const endReason = useAppSelector(selectSessionEndReason);
  const securityContact = useAppSelector(selectSecurityContact);
  const { height } = useWindowDimensions();

  return (
    <Screen>
      <FormContent>
        <View className="grow items-center justify-evenly gap-4 pt-2">
          <Brand />
          {height >= MIN_HEIGHT_FOR_ILLUSTRATION && !securityContact && <EstateIllustration maxWidth={340} />}
        </View>
        <View className="gap-0.5 pb-1">
          <Text role="heading" variant="title" className="text-center">
            {t('auth.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('auth.subtitle')}
          </Text>
        </View>
        {endReason === 'expired' && (
          <Banner isAlert tone="info" icon="time-outline" message={t('auth.sessionExpired')} />
        )}
        <SecurityContactOffer />
        <SignInForm />
        <Text variant="detail" color="muted" className="grow pt-2 text-center">
          {t('auth.forgotPassword')}
        </Text>
      </FormContent>
    </Screen>
  );
}

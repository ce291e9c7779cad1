import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useStore';
import { completeOnboarding } from '@/store/onboardingSlice';
import { requestNotificationPermission } from '@/store/push/pushThunks';
import { requestLocationPermission } from '@/store/sos/sosLocation';
import { Button } from '../common/Button';
import { PermissionExplainer } from '../common/PermissionExplainer';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { LocationIllustration } from './LocationIllustration';
import { NotificationIllustration } from './NotificationIllustration';

const STEPS = [
  { key: 'location', Illustration: LocationIllustration, requestPermission: requestLocationPermission },
  { key: 'notifications', Illustration: NotificationIllustration, requestPermission: requestNotificationPermission },
] as const;

function OnboardingHeader({ stepIndex, onSkip }: { stepIndex: number; onSkip: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 pl-5 pr-2">
      {STEPS.map(({ key }, index) => (
        <View key={key} className={`h-1.5 w-6 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`} />
      ))}
      <Text variant="label" color="muted" className="ml-1.5 flex-1">
        {t('onboarding.progress', { step: stepIndex + 1, stepCount: STEPS.length })}
      </Text>
      <Button label={t('onboarding.skip')} variant="plain" size="small" onPress={onSkip} />
    </View>
  );
}

/** Explains and requests each permission. Any answer, or none, leads to the next step. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const [isPrompting, setIsPrompting] = useState(false);
  const { key, Illustration, requestPermission } = STEPS[stepIndex] ?? STEPS[0];
  useAnnouncement(t(`onboarding.${key}.title`));

  function showNextStep(): void {
    if (stepIndex + 1 < STEPS.length) setStepIndex(stepIndex + 1);
    else void dispatch(completeOnboarding());
  }

  async function showPrompt(): Promise<void> {
    setIsPrompting(true);
    await Promise.allSettled([dispatch<Promise<unknown>>(requestPermission())]);
    setIsPrompting(false);
    showNextStep();
  }

  return (
    <Screen header={<OnboardingHeader stepIndex={stepIndex} onSkip={() => void dispatch(completeOnboarding())} />}>
      <ScrollContent>
        <PermissionExplainer
          picture={<Illustration maxWidth={340} />}
          title={t(`onboarding.${key}.title`)}
          message={t(`onboarding.${key}.message`)}
          allowLabel={t(`onboarding.${key}.allow`)}
          isBusy={isPrompting}
          onAllow={showPrompt}
          onSkip={showNextStep}
        />
      </ScrollContent>
    </Screen>
  );
}

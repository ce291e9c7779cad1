import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '@/app.json';
import { useGetResidentQuery } from '@/store/api/residentApi';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { YourDataCard } from '../privacy/YourDataCard';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { NotificationSettings } from './NotificationSettings';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const residentQuery = useGetResidentQuery();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent queries={[residentQuery]}>
        <AccountSection resident={residentQuery.currentData} />
        <AppearanceSection />
        <NotificationSettings />
        <SectionHeader title={t('privacy.yourData')} />
        <YourDataCard />
        <SignOutButton />
        <Text variant="detail" color="muted" className="text-center">
          {t('settings.version', { version: appConfig.expo.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { HowToPayScreen } from '@/components/finances/HowToPayScreen';
import { StatementDetailScreen } from '@/components/finances/StatementDetailScreen';
import { IssueDetailScreen } from '@/components/issues/IssueDetailScreen';
import { ReportIssueScreen } from '@/components/issues/ReportIssueScreen';
import { NoticeDetailScreen } from '@/components/notices/NoticeDetailScreen';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { DataDeletedScreen } from '@/components/privacy/DataDeletedScreen';
import { DataDeletionScreen } from '@/components/privacy/DataDeletionScreen';
import { NoPropertiesScreen } from '@/components/properties/NoPropertiesScreen';
import { PropertyPickerScreen } from '@/components/properties/PropertyPickerScreen';
import { ChangePasswordScreen } from '@/components/settings/ChangePasswordScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import type { NavigationPhase } from './navigationPhase';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

/** The first screen that a phase includes is the one that it opens on. */
export function StackNavigator({ phase }: { phase: NavigationPhase }): ReactElement {
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {phase === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {phase === 'accountDeleted' && <Stack.Screen name="DataDeleted" component={DataDeletedScreen} />}
      {phase === 'noProperties' && <Stack.Screen name="NoProperties" component={NoPropertiesScreen} />}
      {phase === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {phase === 'propertyActive' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="HowToPay" component={HowToPayScreen} />
          <Stack.Screen name="StatementDetail" component={StatementDetailScreen} />
          <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
          <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
          <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
        </>
      )}
      {phase !== 'signedOut' && phase !== 'accountDeleted' && (
        <>
          <Stack.Screen name="PropertyPicker" component={PropertyPickerScreen} />
          <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

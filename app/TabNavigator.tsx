import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { TabBar, TabLabel } from '@/components/common/TabBar';
import { FinancesScreen } from '@/components/finances/FinancesScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { IssuesScreen } from '@/components/issues/IssuesScreen';
import { NoticesScreen } from '@/components/notices/NoticesScreen';
import { useNoticeList } from '@/components/notices/useNoticeList';
import { SosTabIcon } from '@/components/sos/SosMark';
import { SosScreen } from '@/components/sos/SosScreen';
import { formatBadgeCount } from '@/utils/badgeCount';
import type { TabParamList } from './routes';
import { usePushNavigation } from './usePushNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <TabLabel label={label} icon={focused ? focusedIcon : icon} isFocused={focused} badgeCount={badgeCount} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  usePushNavigation();
  const { unreadCount } = useNoticeList();
  const noticesOptions = createTabOptions(t('common.tabs.Notices'), 'megaphone-outline', 'megaphone', unreadCount);
  if (unreadCount > 0) {
    noticesOptions.tabBarAccessibilityLabel = t('notices.tabWithUnread', { badge: formatBadgeCount(unreadCount) });
  }

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.Home'), 'home-outline', 'home')}
      />
      <Tab.Screen
        name="Finances"
        component={FinancesScreen}
        options={createTabOptions(t('common.tabs.Finances'), 'wallet-outline', 'wallet')}
      />
      <Tab.Screen
        name="Sos"
        component={SosScreen}
        options={{
          tabBarAccessibilityLabel: t('common.tabs.Sos'),
          tabBarIcon: ({ focused }) => <SosTabIcon isFocused={focused} />,
        }}
      />
      <Tab.Screen
        name="Issues"
        component={IssuesScreen}
        options={createTabOptions(t('common.tabs.Issues'), 'construct-outline', 'construct')}
      />
      <Tab.Screen name="Notices" component={NoticesScreen} options={noticesOptions} />
    </Tab.Navigator>
  );
}

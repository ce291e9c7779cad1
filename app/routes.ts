import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Finances: undefined;
  Sos: undefined;
  Notices: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  DataDeleted: undefined;
  DataDeletion: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Onboarding: undefined;
  NoProperties: undefined;
  PropertyPicker: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  HowToPay: undefined;
  StatementDetail: { statementId: string };
  NoticeDetail: { noticeId: string };
};

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

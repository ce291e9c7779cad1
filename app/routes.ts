import type { NavigatorScreenParams } from '@react-navigation/native';
import type { IssueDetailParams } from '@/components/issues/detail/useIssueDetail';
import type { ReportParams } from '@/components/issues/report/useReportForm';

export type TabParamList = {
  Home: undefined;
  Finances: undefined;
  Sos: undefined;
  Issues: undefined;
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
  ReportIssue: ReportParams;
  IssueDetail: IssueDetailParams;
};

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

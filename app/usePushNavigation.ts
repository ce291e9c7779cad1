import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { PushTarget } from '@/services/device/pushMessage';
import { selectPendingTarget, targetShown } from '@/store/push/pushSlice';
import type { StackParamList } from './routes';

type TargetRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

function getTargetRoute({ kind, recordId }: PushTarget): TargetRoute {
  switch (kind) {
    case 'statement':
      return { name: 'StatementDetail', params: { statementId: recordId } };
    case 'notice':
      return { name: 'NoticeDetail', params: { noticeId: recordId } };
    case 'issue':
      return { name: 'IssueDetail', params: { issueId: recordId } };
    case 'reminder':
      return { name: 'Tabs', params: { screen: 'Finances' } };
    case 'sos':
      return { name: 'Tabs', params: { screen: 'Sos' } };
  }
}

/** A detail screen is pushed, because `navigate` would reuse an open one, with its typed text, for another record. */
function createNavigationAction({ name, params }: TargetRoute): NavigationAction {
  return name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params);
}

/** Shows the record of an opened notification. Call it from the stack's first screen. */
export function usePushNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const target = useAppSelector(selectPendingTarget);

  useEffect(() => {
    if (!target) return;
    dispatch(targetShown());
    const route = getTargetRoute(target);
    const topRoute = navigation.getState()?.routes.at(-1);
    const isAlreadyOpen = route.name !== 'Tabs' && shallowEqual(topRoute?.params, route.params);
    if (!isAlreadyOpen) navigation.dispatch(createNavigationAction(route));
  }, [dispatch, navigation, target]);
}

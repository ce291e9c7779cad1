import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTimezone } from '@/hooks/useActiveProperty';
import { formatDayAndTime } from '@/i18n/dateLabels';
import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import type { OutboxComment } from '@/services/outbox/outboxItem';
import { Text } from '../../common/Text';
import { Timeline, type TimelineStep } from '../../common/Timeline';
import { OutboxProgress } from '../outbox/OutboxProgress';
import type { IssueDetail } from './useIssueDetail';

const OPEN_STATUSES: Schemas['IssueStatus'][] = ['submitted', 'acknowledged', 'in_progress'];

function createCommentStep(key: string, text: string, byStaff: boolean, footer?: ReactNode): TimelineStep {
  return {
    key,
    state: 'done',
    title: t(byStaff ? 'issues.detail.office' : 'issues.detail.you'),
    icon: byStaff ? 'chatbubble-ellipses' : 'person-circle',
    content: (
      <View className="mt-1 gap-2.5">
        <View className={`rounded-2xl px-3 py-2.5 ${byStaff ? 'bg-field' : 'bg-primary-soft'}`}>
          <Text selectable>{text}</Text>
        </View>
        {footer}
      </View>
    ),
  };
}

function createEventStep({ id, status, text, byStaff }: Schemas['IssueEvent'], isCurrent: boolean): TimelineStep {
  if (text !== null || status === null) return createCommentStep(id, text ?? '', byStaff);
  const isReopening = status === 'in_progress' && !byStaff;
  return {
    key: id,
    title: t(isReopening ? 'issues.detail.reopened' : `issues.status.${status}`),
    state: isCurrent ? 'current' : 'done',
  };
}

function createUnsentCommentStep(comment: OutboxComment): TimelineStep {
  return createCommentStep(comment.clientId, comment.text, false, <OutboxProgress item={comment} />);
}

/** Status changes and comments in one sequence, then unsent comments, then the step that is still to come. */
export function IssueTimeline({ detail: { issue, report, unsentComments } }: { detail: IssueDetail }): ReactElement {
  const timezone = useTimezone();
  const isOpen = !issue || OPEN_STATUSES.includes(issue.status);
  const events = issue?.events ?? [];
  const currentEvent = isOpen ? events.filter(({ kind }) => kind === 'status').at(-1) : undefined;

  const steps = events.map((event): TimelineStep => ({
    ...createEventStep(event, event === currentEvent),
    detail: formatDayAndTime(event.at, timezone),
  }));
  if (!issue && report) {
    const detail = formatDayAndTime(report.createdAt, timezone);
    steps.push({ key: 'saved', title: t('issues.outbox.saved'), state: 'current', detail });
  }
  steps.push(...unsentComments.map(createUnsentCommentStep));
  if (isOpen) {
    const title = t(issue ? 'issues.status.resolved' : 'issues.status.submitted');
    steps.push({ key: 'upcoming', title, state: 'upcoming' });
  }
  return <Timeline steps={steps} />;
}

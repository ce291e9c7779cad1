import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimezone } from '@/hooks/useActiveProperty';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useToday';
import type { Schemas } from '@/services/api/types';
import { formatShortDate } from '@/utils/dates';
import { Banner } from '../common/Banner';
import { IconTile } from '../common/IconTile';
import { Message } from '../common/MessageState';
import { Timeline } from '../common/Timeline';
import { createRequestedStep } from './deletionSteps';

export function PendingRequest({ request }: { request: Schemas['DeletionRequest'] }): ReactElement {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const today = useToday();
  const date = formatShortDate(request.dueDate, today);
  const isOverdue = today > request.dueDate;
  useAnnouncement(t('privacy.pending.title'));

  return (
    <>
      <View className="py-2">
        <Message
          picture={<IconTile icon="hourglass-outline" tone="warning" size="hero" />}
          title={t('privacy.pending.title')}
          message={t('privacy.pending.message')}
        />
      </View>
      {isOverdue && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('privacy.pending.overdue', { date, reference: String(request.reference) })}
        />
      )}
      <Timeline
        steps={[
          createRequestedStep(request, timezone),
          {
            key: 'handling',
            state: 'current',
            title: t('privacy.pending.handling'),
            detail: isOverdue ? undefined : t('privacy.pending.due', { date }),
          },
          { key: 'deleted', state: 'upcoming', title: t('privacy.pending.deleted') },
        ]}
      />
    </>
  );
}

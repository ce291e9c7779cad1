import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimezone } from '@/hooks/useActiveProperty';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Schemas } from '@/services/api/types';
import { IconTile } from '../common/IconTile';
import { Message } from '../common/MessageState';
import { Text } from '../common/Text';
import { Timeline } from '../common/Timeline';
import { createRequestedStep, formatRequestTime } from './deletionSteps';

export function DeclinedRequest({ request }: { request: Schemas['DeletionRequest'] }): ReactElement {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const { closedAt, declineReason } = request;
  useAnnouncement(t('privacy.declined.title'));

  return (
    <>
      <View className="py-2">
        <Message
          picture={<IconTile icon="hand-left-outline" tone="info" size="hero" />}
          title={t('privacy.declined.title')}
          message={t('privacy.declined.message')}
        />
      </View>
      <Timeline
        steps={[
          createRequestedStep(request, timezone),
          {
            key: 'declined',
            state: 'done',
            icon: 'close-circle',
            title: t('privacy.declined.step'),
            detail: closedAt ? formatRequestTime(closedAt, timezone) : undefined,
            content: (
              <View className="mt-1.5 rounded-2xl bg-field px-3.5 py-2.5">
                <Text selectable>{declineReason ?? t('privacy.declined.noReason')}</Text>
              </View>
            ),
          },
        ]}
      />
    </>
  );
}

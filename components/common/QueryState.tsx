import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/deviceStatusSlice';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { MessageState } from './MessageState';
import { getQueryFailure, getVisibleData, type Query, type QueryFailure } from './queryStatus';
import type { Tone } from './tones';

const FAILURE_ICONS: Record<QueryFailure, { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  gone: { icon: 'file-tray-outline', tone: 'neutral' },
};

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeleton: ReactNode;
  /** Shows a failure as a small card, for one section of a screen. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data (cached or fresh), else why there is none with Try again, else the skeleton. */
export function QueryState<Data>({ query, skeleton, isSection, children }: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const failure = getQueryFailure(query, useAppSelector(selectIsOnline));
  const data = getVisibleData(query);

  if (data !== undefined) return <>{children(data)}</>;
  if (!failure) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {skeleton}
      </View>
    );
  }

  const title = t(`common.queryFailure.${failure}.title`);
  const message = t(`common.queryFailure.${failure}.message`);
  const retryButton = failure !== 'gone' && (
    <Button
      label={t('common.tryAgain')}
      variant="secondary"
      size={isSection ? 'small' : 'regular'}
      isBusy={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
  if (isSection) {
    return (
      <Card>
        <ListRow leading={<IconTile {...FAILURE_ICONS[failure]} />} title={title} detail={message}>
          {retryButton}
        </ListRow>
      </Card>
    );
  }
  return (
    <MessageState picture={<IconTile {...FAILURE_ICONS[failure]} size="hero" />} title={title} message={message}>
      {retryButton}
    </MessageState>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import { isStalled } from '@/services/outbox/retryPolicy';
import { selectListedDrafts, selectListedItems, selectPickerDraftId } from '@/store/outbox/outboxSelectors';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import type { Tone } from '../common/tones';
import { Touchable } from '../common/Touchable';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, detail, onPress }: TileProps): ReactElement {
  return (
    <Touchable
      aria-label={`${title} ${detail}`}
      onPress={onPress}
      className="grow basis-auto flex-row items-center gap-2.5 rounded-card border border-border bg-surface p-3"
      style={{ minWidth: '47%' }}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="shrink">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color={tone === 'danger' ? 'danger' : 'muted'}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

/** Returns the resident to their report if the system destroyed the app while the gallery was open. */
function useInterruptedReport(): void {
  const navigation = useNavigation();
  const draftId = useAppSelector(selectPickerDraftId);
  useEffect(() => {
    if (draftId && navigation.isFocused()) navigation.navigate('ReportIssue', { draftId });
  }, [draftId, navigation]);
}

export function HomeIssueTiles({ openCount: count }: { openCount?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyId = useActiveProperty().id;
  const stalledCount = useAppSelector(selectListedItems).filter(isStalled).length;
  const hasDraft = useAppSelector(selectListedDrafts).some(({ id }) => id === propertyId);
  useInterruptedReport();

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="construct-outline"
        tone={stalledCount > 0 ? 'danger' : 'info'}
        title={count === undefined ? t('issues.home.unknownCount') : t('issues.home.openCount', { count })}
        detail={
          stalledCount > 0
            ? t('issues.home.notSent', { count: stalledCount })
            : t('issues.home.issues', { count: count ?? 0 })
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Issues' })}
      />
      <Tile
        icon={hasDraft ? 'create-outline' : 'camera-outline'}
        tone="primary"
        title={t(hasDraft ? 'issues.home.finish' : 'issues.home.report')}
        detail={t(hasDraft ? 'issues.home.draft' : 'issues.home.anIssue')}
        onPress={() => navigation.navigate('ReportIssue', { draftId: propertyId })}
      />
    </View>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { playHaptic } from '@/services/device/haptics';
import type { PushKind, PushMessage } from '@/services/device/pushMessage';
import { bannerDismissed, notificationOpened, selectBannerMessage } from '@/store/push/pushSlice';
import { SHADOWS } from '@/theme/theme';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import type { Tone } from '../common/tones';
import { Touchable } from '../common/Touchable';

const SLIDE_DISTANCE = 140;

const KIND_ICONS: Record<PushKind, { icon: IconName; tone: Tone }> = {
  statement: { icon: 'document-text-outline', tone: 'primary' },
  notice: { icon: 'megaphone-outline', tone: 'primary' },
  issue: { icon: 'construct-outline', tone: 'info' },
  reminder: { icon: 'calendar-outline', tone: 'warning' },
  sos: { icon: 'shield-checkmark-outline', tone: 'danger' },
};

function MessageCard({ message }: { message: PushMessage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, body, target } = message;
  const label = t('push.banner.label', { title, body });
  useAnnouncement(label);

  return (
    <Card className="flex-row items-center pr-1.5" style={{ boxShadow: SHADOWS.floating }}>
      <Touchable
        aria-label={label}
        onPress={() => dispatch(notificationOpened(target))}
        className="flex-1 flex-row items-center gap-3 py-3.5 pl-3.5"
      >
        <IconTile {...KIND_ICONS[target.kind]} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        label={t('push.banner.dismiss')}
        onPress={() => dispatch(bannerDismissed())}
      />
    </Card>
  );
}

/** Shows a message that arrives in the foreground, until it is opened, swiped up, closed or timed out. */
export function PushBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectBannerMessage);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(-SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(message ? withTiming(0, { duration: 220 }) : -SLIDE_DISTANCE);
    if (message) playHaptic('success');
  }, [message, offset]);

  if (!message) return null;
  const swipeUp = Gesture.Fling()
    .direction(Directions.UP)
    .runOnJS(true)
    .onStart(() => dispatch(bannerDismissed()));
  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View style={[{ position: 'absolute', top: insets.top + 2, left: 12, right: 12 }, slideStyle]}>
        <MessageCard message={message} />
      </Animated.View>
    </GestureDetector>
  );
}

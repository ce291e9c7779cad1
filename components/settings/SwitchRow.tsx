import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the touch target is as wide as the card. */
export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withTiming(targetOffset, { duration: 150 })), [offset, targetOffset]);

  const track = (
    <View className={`h-[30px] w-[50px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-switch-off'}`}>
      <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
        <View className="h-6 w-6 rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={title} detail={detail} trailing={track} />
    </Touchable>
  );
}

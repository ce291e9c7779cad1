import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { SHADOWS } from '@/theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  optionRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, optionRole = 'tab' } = props;
  const [segmentWidth, setSegmentWidth] = useState(0);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, { duration: 180 }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: animatedIndex.get() * segmentWidth }] }));

  return (
    <View
      role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-[23px] bg-field"
      onLayout={({ nativeEvent }) => setSegmentWidth(nativeEvent.layout.width / options.length)}
    >
      <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0, width: segmentWidth }, thumbStyle]}>
        <View className="m-1 flex-1 rounded-[19px] bg-segment" style={{ boxShadow: SHADOWS.raised }} />
      </Animated.View>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            {...{ [optionRole === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected }}
            onPress={() => onChange(option.value)}
            className="min-h-[46px] flex-1 items-center justify-center px-2 py-2"
          >
            <Text
              variant="action"
              color={isSelected ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

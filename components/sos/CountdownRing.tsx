import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useThemeColors } from '@/hooks/useThemeColors';
import { COUNTDOWN_SECONDS } from '@/store/sos/sosSlice';
import { Text } from '../common/Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 48;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface CountdownRingProps {
  remainingSeconds: number;
  diameter: number;
}

export function CountdownRing({ remainingSeconds, diameter }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const ringSeconds = useSharedValue(remainingSeconds);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - ringSeconds.get() / COUNTDOWN_SECONDS),
  }));
  const circleProps = { cx: 50, cy: 50, r: RADIUS, fill: 'none', stroke: useThemeColors().inverse, strokeWidth: 4 };

  useEffect(() => {
    if (isMotionReduced) ringSeconds.set(remainingSeconds);
    else ringSeconds.set(withTiming(remainingSeconds - 1, { duration: 1000, easing: Easing.linear }));
  }, [isMotionReduced, remainingSeconds, ringSeconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('sos.countdown.remaining', { count: remainingSeconds })}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute h-full w-full -rotate-90">
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Circle {...circleProps} opacity={0.3} />
          <AnimatedCircle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="display" color="inverse" maxFontSizeMultiplier={1} style={{ fontSize: diameter * 0.46 }}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

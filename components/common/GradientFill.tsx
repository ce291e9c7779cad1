import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GRADIENTS, type GradientName } from '@/theme/theme';

/** Fills its parent. Give the parent `overflow-hidden` to round the corners. */
export function GradientFill({ name }: { name: GradientName }): ReactElement {
  return <LinearGradient colors={GRADIENTS[name]} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />;
}

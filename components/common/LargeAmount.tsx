import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextColor } from './Text';

const FONT_SIZE = 36;
// The widest average character of an amount in the display font, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;
// The screen's padding and a card's, on both sides.
const HORIZONTAL_INSET = 80;

/** An amount on one line, as large as the phone's font scale asks for and its width allows. */
export function LargeAmount({ text, color }: { text: string; color?: TextColor }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(FONT_SIZE * fontScale, (width - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH_RATIO));
  return (
    <Text variant="display" color={color} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.25 }}>
      {text}
    </Text>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

export interface IllustrationProps {
  /** The largest width. The picture shrinks to fit its parent. */
  maxWidth?: number;
}

/** The 340×200 canvas, dome and ground line that every illustration shares. The colours suit both themes. */
export function IllustrationFrame({
  maxWidth = 250,
  children,
}: IllustrationProps & { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden className="w-full" style={{ maxWidth, aspectRatio: 340 / 170 }}>
      <Svg width="100%" height="100%" viewBox="0 18 340 170">
        <Path d="M14 180a156 156 0 0 1 312 0z" fill="#2FA58A" opacity={0.14} />
        {children}
        <Rect x={6} y={178} width={328} height={5} rx={2.5} fill="#1B8468" />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function CameraIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <G transform="rotate(10 240 130)">
        <Rect x={204} y={78} width={76} height={88} rx={7} fill="#FBF6EA" />
        <Rect x={212} y={86} width={60} height={58} rx={4} fill="#9FD2DA" />
        <Path d="m212 144 22-28 14 16 8-8 16 20z" fill="#2F9E77" />
        <Circle cx={257} cy={101} r={7} fill="#F5B544" />
      </G>
      <Path d="m122 96 8-16a7 7 0 0 1 6-4h32a7 7 0 0 1 6 4l8 16z" fill="#2F8F7C" />
      <Rect x={86} y={92} width={132} height={90} rx={16} fill="#0B6B58" />
      <Circle cx={152} cy={136} r={31} fill="#FBF6EA" />
      <Circle cx={152} cy={136} r={21} fill="#0A3D34" />
      <Circle cx={145} cy={129} r={6} fill="#9FD2DA" />
      <Circle cx={104} cy={110} r={6} fill="#F5B544" />
      <Path d="m84 78-8-10m24 4V58M72 94l-13-4" stroke="#F5B544" strokeWidth={5} strokeLinecap="round" />
    </IllustrationFrame>
  );
}

import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function RepairIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <Path d="M134 120 120 76" stroke="#7A5C3E" strokeWidth={9} strokeLinecap="round" />
      <Rect x={98} y={62} width={42} height={18} rx={5} fill="#8FB9C4" transform="rotate(-18 119 71)" />
      <Path d="m208 120 10-34" stroke="#8FB9C4" strokeWidth={10} strokeLinecap="round" />
      <Path d="M216 60a14 14 0 1 0 14 4" stroke="#8FB9C4" strokeWidth={9} strokeLinecap="round" fill="none" />
      <Path d="M150 112v-10a8 8 0 0 1 8-8h24a8 8 0 0 1 8 8v10" stroke="#2F8F7C" strokeWidth={7} fill="none" />
      <Rect x={104} y={110} width={132} height={72} rx={10} fill="#2F9E77" />
      <Path d="M104 120a10 10 0 0 1 10-10h112a10 10 0 0 1 10 10v18H104z" fill="#0B6B58" />
      <Rect x={159} y={128} width={22} height={22} rx={5} fill="#F5B544" />
      <Circle cx={262} cy={152} r={21} fill="#FBF6EA" />
      <Path d="m252 152 7 7 13-14" stroke="#0B6B58" strokeWidth={5} strokeLinecap="round" fill="none" />
      <Rect x={62} y={146} width={4} height={34} rx={2} fill="#7A5C3E" />
      <Ellipse cx={64} cy={134} rx={17} ry={24} fill="#2F9E77" />
    </IllustrationFrame>
  );
}

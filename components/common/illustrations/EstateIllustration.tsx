import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function EstateIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <Circle cx={254} cy={62} r={17} fill="#F5B544" />
      <G fill="#fff" opacity={0.85}>
        <Rect x={76} y={64} width={44} height={10} rx={5} />
        <Rect x={88} y={56} width={22} height={12} rx={6} />
      </G>
      <Path d="M52 124 84 98l32 26v56H52z" fill="#A9D9CC" />
      <Path
        d="M46 127 84 96l38 31"
        fill="none"
        stroke="#2F8F7C"
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={68} y={128} width={12} height={14} rx={2} fill="#fff" />
      <Rect x={88} y={128} width={12} height={14} rx={2} fill="#F5B544" />
      <Rect x={226} y={98} width={58} height={82} rx={4} fill="#9CD0D4" />
      <Rect x={222} y={93} width={66} height={8} rx={4} fill="#2A8A94" />
      <G fill="#fff">
        <Rect x={238} y={110} width={12} height={13} rx={2} />
        <Rect x={260} y={132} width={12} height={13} rx={2} />
        <Rect x={238} y={132} width={12} height={13} rx={2} />
      </G>
      <Rect x={260} y={110} width={12} height={13} rx={2} fill="#F5B544" />
      <Rect x={28} y={156} width={284} height={24} rx={3} fill="#E9DFCB" />
      <Rect x={24} y={152} width={292} height={7} rx={3.5} fill="#D5C6A8" />
      <Path d="M126 98 170 62l44 36v82h-88z" fill="#FBF6EA" />
      <Path
        d="M118 103 170 60l52 43"
        fill="none"
        stroke="#0B6B58"
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={170} cy={96} r={8} fill="#F5B544" />
      <Path d="M145 180v-38a25 25 0 0 1 50 0v38z" fill="#0A4A3F" />
      <Path
        d="M154 180v-44m8 44v-52m8 52v-55m8 55v-52m8 52v-44m-41 20h50"
        stroke="#5FD3B3"
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Rect x={34} y={146} width={4} height={34} rx={2} fill="#7A5C3E" />
      <Ellipse cx={36} cy={134} rx={17} ry={24} fill="#2F9E77" />
      <Rect x={303} y={150} width={4} height={30} rx={2} fill="#7A5C3E" />
      <Circle cx={305} cy={138} r={18} fill="#1B8468" />
      <Path
        d="M100 180a12 12 0 0 1 12-14 11 11 0 0 1 20 6v8zM240 180a12 12 0 0 0-12-14 11 11 0 0 0-20 6v8z"
        fill="#2F9E77"
      />
    </IllustrationFrame>
  );
}

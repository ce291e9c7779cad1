import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function NoticeBoardIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <Circle cx={262} cy={72} r={15} fill="#F5B544" />
      <Path d="M120 140v39m100-39v39" stroke="#7A5C3E" strokeWidth={8} />
      <Rect x={104} y={70} width={132} height={82} rx={8} fill="#2F8F7C" />
      <Rect x={111} y={79} width={118} height={66} rx={4} fill="#A9D9CC" />
      <Path d="M98 72l14-20h116l14 20z" fill="#0B6B58" stroke="#0B6B58" strokeWidth={6} strokeLinejoin="round" />
      <G transform="rotate(-5 144 112)">
        <Rect x={123} y={88} width={42} height={49} rx={4} fill="#FBF6EA" />
        <Path d="M132 106h24m-24 10h24m-24 10h14" stroke="#D5C6A8" strokeWidth={4} strokeLinecap="round" />
        <Circle cx={144} cy={94} r={3.5} fill="#0B6B58" />
      </G>
      <G transform="rotate(6 197 110)">
        <Rect x={178} y={92} width={38} height={37} rx={4} fill="#F5B544" />
        <Path d="M187 110h20m-20 9h12" stroke="#FBF6EA" strokeWidth={4} strokeLinecap="round" />
        <Circle cx={197} cy={98} r={3.5} fill="#0B6B58" />
      </G>
      <Rect x={58} y={146} width={4} height={34} rx={2} fill="#7A5C3E" />
      <Ellipse cx={60} cy={134} rx={17} ry={24} fill="#2F9E77" />
      <Path d="M246 179a15 15 0 0 1 30 0z" fill="#1B8468" />
      <Path d="M268 179a11 11 0 0 1 22 0z" fill="#2F9E77" />
    </IllustrationFrame>
  );
}

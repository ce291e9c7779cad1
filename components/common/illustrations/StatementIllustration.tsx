import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function StatementIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <Rect x={100} y={72} width={88} height={108} rx={9} fill="#A9D9CC" transform="rotate(-9 144 180)" />
      <Rect x={126} y={52} width={98} height={130} rx={9} fill="#FBF6EA" />
      <Path d="M126 61a9 9 0 0 1 9-9h80a9 9 0 0 1 9 9v17h-98z" fill="#0B6B58" />
      <Circle cx={142} cy={65} r={5} fill="#F5B544" />
      <Path d="M141 97h38m-38 18h30m-30 18h42" stroke="#D5C6A8" strokeWidth={6} strokeLinecap="round" />
      <Path d="M197 97h12m-12 18h12m-12 18h12m-26 26h26" stroke="#2F8F7C" strokeWidth={6} strokeLinecap="round" />
      <G fill="#F5B544">
        <Rect x={234} y={168} width={42} height={10} rx={5} />
        <Rect x={238} y={156} width={42} height={10} rx={5} />
        <Rect x={232} y={144} width={42} height={10} rx={5} />
      </G>
      <Rect x={58} y={146} width={4} height={34} rx={2} fill="#7A5C3E" />
      <Ellipse cx={60} cy={134} rx={17} ry={24} fill="#2F9E77" />
    </IllustrationFrame>
  );
}

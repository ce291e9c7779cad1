import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from '../common/illustrations/IllustrationFrame';

export function NotificationIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <Path d="M124 180V62a16 16 0 0 1 16-16h60a16 16 0 0 1 16 16v118z" fill="#0B6B58" />
      <Path d="M131 180V64a11 11 0 0 1 11-11h56a11 11 0 0 1 11 11v116z" fill="#A9D9CC" />
      <Rect x={157} y={58} width={26} height={6} rx={3} fill="#0B6B58" />
      <Rect x={102} y={78} width={136} height={42} rx={12} fill="#FBF6EA" />
      <Circle cx={124} cy={99} r={14} fill="#F5B544" />
      <Path d="M116 104c2-2 2-4 2-7a6 6 0 0 1 12 0c0 3 0 5 2 7zm5.5 1.5h5a2.5 2.5 0 0 1-5 0z" fill="#0A3D34" />
      <Path d="M148 92h48" stroke="#2F8F7C" strokeWidth={6} strokeLinecap="round" />
      <Path d="M148 106h74" stroke="#D5C6A8" strokeWidth={6} strokeLinecap="round" />
      <Rect x={138} y={128} width={64} height={24} rx={8} fill="#FBF6EA" opacity={0.8} />
      <Path d="M148 140h44" stroke="#D5C6A8" strokeWidth={5} strokeLinecap="round" />
      <Rect x={62} y={146} width={4} height={34} rx={2} fill="#7A5C3E" />
      <Ellipse cx={64} cy={134} rx={17} ry={24} fill="#2F9E77" />
      <Rect x={270} y={154} width={4} height={26} rx={2} fill="#7A5C3E" />
      <Circle cx={272} cy={144} r={17} fill="#1B8468" />
    </IllustrationFrame>
  );
}

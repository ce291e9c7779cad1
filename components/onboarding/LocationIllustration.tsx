import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { IllustrationFrame, type IllustrationProps } from '../common/illustrations/IllustrationFrame';

export function LocationIllustration(props: IllustrationProps): ReactElement {
  return (
    <IllustrationFrame {...props}>
      <Rect x={66} y={132} width={58} height={48} fill="#A9D9CC" />
      <Path d="M60 136l35-29 35 29z" fill="#A9D9CC" />
      <Path
        d="M60 136l35-29 35 29"
        fill="none"
        stroke="#2F8F7C"
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={77} y={143} width={13} height={14} rx={2} fill="#FBF6EA" />
      <Rect x={99} y={143} width={13} height={14} rx={2} fill="#F5B544" />
      <Ellipse cx={172} cy={177} rx={30} ry={6} fill="#0B6B58" opacity={0.25} />
      <Path d="M172 174c-26-32-44-54-44-80a44 44 0 0 1 88 0c0 26-18 48-44 80z" fill="#1B8468" />
      <Circle cx={172} cy={93} r={28} fill="#FBF6EA" />
      <Path d="M172 75l15 6v11c0 10-6 17-15 21-9-4-15-11-15-21V81z" fill="#F5B544" />
      <Path
        d="M165 93l5 5 9-10"
        fill="none"
        stroke="#0A3D34"
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={246} y={146} width={4} height={34} rx={2} fill="#7A5C3E" />
      <Ellipse cx={248} cy={132} rx={18} ry={26} fill="#2F9E77" />
      <Rect x={281} y={160} width={4} height={20} rx={2} fill="#7A5C3E" />
      <Circle cx={283} cy={153} r={13} fill="#1B8468" />
    </IllustrationFrame>
  );
}

import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts, gradients } from '../../../shared/theme/tokens';

const poses = {
  ready: {
    arms: 'M40 37L25 47 17 37M60 37l15 10 8-10',
    gloveX: 34,
    gloveY: 33,
    legs: 'M44 68l-7 13-2 14M56 68l7 13 2 14',
  },
  reaching: {
    arms: 'M40 37l-6-16 7-12M60 37l6-16-7-12',
    gloveX: 7,
    gloveY: 7,
    legs: 'M45 68l-2 14-1 13M55 68l5 12-4 14',
  },
};

interface KeeperFigureProps {
  size: number;
  isOwn: boolean;
  pose: keyof typeof poses;
}

/** A keeper in their player's color, in a square of `size`. */
export function KeeperFigure({ size, isOwn, pose }: KeeperFigureProps) {
  const { arms, legs, gloveX, gloveY } = poses[pose];
  const shirt = isOwn ? colors.ownPiece : colors.opponentPiece;
  const trim = isOwn ? colors.primaryStrong : colors.opponentPieceEdge;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={legs} stroke={shirt} strokeWidth={8.5} />
        <Path d={arms} stroke={shirt} strokeWidth={7.5} />
      </G>
      <Path d="M39.5 60h21l4 16-11.5 2.5L50 70l-3 8.5L35.5 76z" fill={trim} />
      <Path d="M42 32h16q6 1 5.5 7L61 62H39l-2.5-23q-.5-6 5.5-7z" fill={shirt} />
      <SvgText
        transform="translate(50 53)"
        textAnchor="middle"
        fontFamily={fonts.headingExtraBold}
        fontSize={16}
        fill={trim}
      >
        1
      </SvgText>
      <Circle cx={50} cy={23} r={8.2} fill={colors.medalBronze} />
      <Path d="M41.6 22.5a8.4 8.4 0 0 1 16.8 0q-8.4-5.5-16.8 0z" fill={gradients.bronze[1]} />
      <Circle cx={50 - gloveX} cy={gloveY} r={6} fill={colors.rewardAccent} />
      <Circle cx={50 + gloveX} cy={gloveY} r={6} fill={colors.rewardAccent} />
    </Svg>
  );
}

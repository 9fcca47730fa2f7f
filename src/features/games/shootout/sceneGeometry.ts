import type { Schema } from '../../../shared/api/schema';
import type { Size } from '../components/GameTable';

export type Direction = Schema<'ShootoutDirection'>;

export const directions: Direction[] = ['left', 'centre', 'right'];
export const directionSigns: Record<Direction, number> = { left: -1, centre: 0, right: 1 };

const scoreStripHeight = 92;

/** Lays out the view from behind the penalty spot, for any height. */
export function createSceneGeometry({ width, height }: Size) {
  const freeHeight = height - scoreStripHeight;
  const goalWidth = width * 0.86;
  const goalHeight = Math.min(goalWidth * 0.44, freeHeight * 0.46);
  const goalLineY = scoreStripHeight + goalHeight + (freeHeight - goalHeight) * 0.3;
  const pitchHeight = height - goalLineY;
  return {
    width,
    height,
    goalWidth,
    goalHeight,
    goalLineY,
    pitchHeight,
    goalLeft: (width - goalWidth) / 2,
    goalTop: goalLineY - goalHeight,
    spotY: goalLineY + pitchHeight * 0.56,
    ballSize: Math.min(56, pitchHeight * 0.27),
  };
}

export type SceneGeometry = ReturnType<typeof createSceneGeometry>;

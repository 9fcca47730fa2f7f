import type { Schema } from '../../../shared/api/schema';
import type { Size } from '../components/GameTable';

export type Direction = Schema<'ShootoutDirection'>;

export const directions: Direction[] = ['left', 'centre', 'right'];
export const directionSigns: Record<Direction, number> = { left: -1, centre: 0, right: 1 };

/** The row of direction labels under the goal line. */
export const labelRowHeight = 42;
const scoreStripHeight = 92;
const promptRowHeight = 46;
const minPitchHeight = 120;

/** Lays out the view from behind the penalty spot, for any height. */
export function createSceneGeometry({ width, height }: Size) {
  const freeHeight = height - scoreStripHeight;
  const goalWidth = width * 0.86;
  const goalHeight = Math.min(goalWidth * 0.44, freeHeight * 0.46);
  const standHeight = Math.max(16, (freeHeight - goalHeight - minPitchHeight) * 0.42);
  const goalLineY = scoreStripHeight + standHeight + goalHeight;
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
    spotY: (goalLineY + labelRowHeight + height - promptRowHeight) / 2,
    ballSize: Math.min(56, pitchHeight * 0.27),
  };
}

export type SceneGeometry = ReturnType<typeof createSceneGeometry>;

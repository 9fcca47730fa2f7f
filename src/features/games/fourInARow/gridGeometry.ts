import type { Schema } from '../../../shared/api/schema';
import type { Size } from '../components/GameTable';

export type Disc = Schema<'FourInARowDisc'>;

export const columns = [0, 1, 2, 3, 4, 5, 6];
export const rows = [0, 1, 2, 3, 4, 5];

/** Lengths in cells. Discs enter through the row above the frame. */
const padding = 0.2;
const entryHeight = 0.8;
const standHeight = 0.36;
const widthInCells = columns.length + 2 * padding;
const frameHeightInCells = rows.length + 2 * padding;
const heightInCells = entryHeight + frameHeightInCells + standHeight;

export function createGridGeometry({ width, height }: Size) {
  const cellSize = Math.min((width - 8) / widthInCells, height / heightInCells);
  return {
    cellSize,
    width: widthInCells * cellSize,
    height: heightInCells * cellSize,
    frameTop: entryHeight * cellSize,
    frameHeight: frameHeightInCells * cellSize,
    holeRadius: cellSize * 0.41,
    getCenter: ({ column, row }: Pick<Disc, 'column' | 'row'>) => ({
      x: (padding + column + 0.5) * cellSize,
      y: (entryHeight + padding + rows.length - row - 0.5) * cellSize,
    }),
  };
}

export type GridGeometry = ReturnType<typeof createGridGeometry>;

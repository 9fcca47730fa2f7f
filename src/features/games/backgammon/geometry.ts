import type { Size } from '../components/GameTable';
import { barIndex, mirrorPoint, offIndex, type Slot } from './position';

export const maxVisibleStackSize = 5;

const frameWidth = 6;
const trayWidth = 20;
const diceRowHeight = 40;
const maxHeightToWidth = 1.45;
const columnCount = 13;
const barColumn = 6;

/** The part of the board that holds one stack: half the height of a column. */
export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
  isTop: boolean;
}

/** Lays the board out from the viewer's side: points 1 to 6 are at the bottom right. */
export function createGeometry({ width, height: availableHeight }: Size) {
  const height = Math.min(availableHeight, width * maxHeightToWidth);
  const columnWidth = (width - 3 * frameWidth - trayWidth) / columnCount;
  const halfHeight = height / 2 - frameWidth;
  const checkerSize = columnWidth - 1;
  const stackHeight = halfHeight - diceRowHeight / 2;
  // On a short board the checkers of a stack overlap.
  const stackSpacing = Math.min(
    checkerSize,
    (stackHeight - checkerSize) / (maxVisibleStackSize - 1),
  );

  function createArea(left: number, areaWidth: number, isTop: boolean): Area {
    return {
      left,
      top: isTop ? frameWidth : height / 2,
      width: areaWidth,
      height: halfHeight,
      isTop,
    };
  }

  function getColumnArea(column: number, isTop: boolean): Area {
    return createArea(frameWidth + column * columnWidth, columnWidth, isTop);
  }

  /** `index` is in the numbering of the side that `isOwn` names. */
  function getArea(index: number, isOwn = true): Area {
    if (index === offIndex) {
      return createArea(width - frameWidth - trayWidth, trayWidth, !isOwn);
    }
    if (index === barIndex) {
      return getColumnArea(barColumn, isOwn);
    }
    const point = isOwn ? index : mirrorPoint(index);
    const isTop = point > 12;
    const distanceFromLeft = isTop ? point - 13 : 12 - point;
    return getColumnArea(distanceFromLeft + Number(distanceFromLeft >= barColumn), isTop);
  }

  /** Stacks grow from the edge of the board, and on the bar from its middle. */
  function getCenter({ index, stackIndex }: Slot, isOwn = true) {
    const area = getArea(index, isOwn);
    const offset = checkerSize / 2 + Math.min(stackIndex, maxVisibleStackSize - 1) * stackSpacing;
    const distanceFromEdge = index === barIndex ? stackHeight - offset : offset + 1;
    return {
      x: area.left + area.width / 2,
      y: area.isTop ? area.top + distanceFromEdge : area.top + area.height - distanceFromEdge,
    };
  }

  return { width, height, frameWidth, columnWidth, checkerSize, stackHeight, getArea, getCenter };
}

export type Geometry = ReturnType<typeof createGeometry>;

const targetWidth = 48;

/**
 * A column is narrower than a thumb, so its touch target extends over its neighbours, up to halfway
 * to the next target in the same row.
 */
export function widenTarget(area: Area, targets: Area[], boardWidth: number): Area {
  const center = area.left + area.width / 2;
  const otherCenters = targets
    .filter(({ isTop }) => isTop === area.isTop)
    .map(({ left, width }) => left + width / 2);
  const getMidpoint = (other: number) => (center + other) / 2;
  const left = Math.max(
    0,
    center - targetWidth / 2,
    ...otherCenters.filter((other) => other < center).map(getMidpoint),
  );
  const right = Math.min(
    boardWidth,
    center + targetWidth / 2,
    ...otherCenters.filter((other) => other > center).map(getMidpoint),
  );
  return { ...area, left, width: right - left };
}

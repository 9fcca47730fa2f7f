import type { Schema } from '../../../shared/api/schema';

export type Side = Schema<'BackgammonSide'>;
export type Move = Schema<'BackgammonMove'>;

/** Each side counts its checkers by its own indexes: 0 is off, 1 to 24 the points, 25 the bar. */
export interface Position {
  own: Side;
  opposing: Side;
}

export const offIndex = 0;
export const barIndex = 25;
export const points = Array.from({ length: 24 }, (_, index) => index + 1);

/** Converts a point to the other side's numbering. */
export function mirrorPoint(point: number): number {
  return barIndex - point;
}

export function getCount(side: Side, index: number): number {
  return side[index] ?? 0;
}

export function countPips(side: Side): number {
  return side.reduce((sum, count, index) => sum + count * index, 0);
}

function moveChecker(side: Side, from: number, to: number): Side {
  return side.map((count, index) => count - Number(index === from) + Number(index === to));
}

/** Previews a move of the viewer that the server listed as legal. */
export function applyMove({ own, opposing }: Position, { from, to, isHit }: Move): Position {
  return {
    own: moveChecker(own, from, to),
    opposing: isHit ? moveChecker(opposing, mirrorPoint(to), barIndex) : opposing,
  };
}

/** How many checkers `moves` added to `index`. Negative if they took some away. */
export function getNetChange(moves: Move[], index: number): number {
  return moves.reduce(
    (sum, { from, to }) => sum + Number(to === index) - Number(from === index),
    0,
  );
}

/** Where a checker is: its index, and its position in that stack from 0. */
export interface Slot {
  index: number;
  stackIndex: number;
}

export function listSlots(side: Side): Slot[] {
  return side.flatMap((count, index) =>
    Array.from({ length: count }, (_, stackIndex) => ({ index, stackIndex })),
  );
}

/** Fits checkers to `side`. Only those whose slot is gone move, so only they are animated. */
export function reassignSlots(slots: Slot[], side: Side): Slot[] {
  const freeSlots = listSlots(side).filter(
    (slot) =>
      !slots.some(
        ({ index, stackIndex }) => index === slot.index && stackIndex === slot.stackIndex,
      ),
  );
  return slots.map((slot) =>
    slot.stackIndex < getCount(side, slot.index) ? slot : (freeSlots.shift() ?? slot),
  );
}

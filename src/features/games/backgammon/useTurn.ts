import { useState } from 'react';
import type { Schema } from '../../../shared/api/schema';
import { applyMove, type Position } from './position';

type Option = Schema<'BackgammonOption'>;

interface Draft {
  version: number;
  played: Option[];
  selectedIndex?: number;
}

/** The viewer's unconfirmed moves, picked from the server's legal plays. A new version drops them. */
export function useTurn(board: Schema<'BackgammonBoard'>, version: number) {
  const [storedDraft, setDraft] = useState<Draft>();
  const draft: Draft = storedDraft?.version === version ? storedDraft : { version, played: [] };
  const { played } = draft;

  const stepIndex = played.length === 0 ? 0 : played.at(-1)?.nextStepIndex;
  const options = stepIndex === undefined ? [] : (board.steps[stepIndex] ?? []);
  const sources = Array.from(new Set(options.map(({ move }) => move.from)));
  const selectedIndex = sources.length === 1 ? sources[0] : draft.selectedIndex;
  const selectedOptions = options.filter(({ move }) => move.from === selectedIndex);
  const moves = played.map(({ move }) => move);
  const confirmedPosition: Position = { own: board.viewerSide, opposing: board.opponentSide };

  /** Moves the selected checker to `index` if it can go there, and otherwise toggles the selection. */
  function pressIndex(index: number): void {
    const option = selectedOptions.find(({ move }) => move.to === index);
    setDraft(
      option
        ? { version, played: [...played, option] }
        : { version, played, selectedIndex: index === selectedIndex ? undefined : index },
    );
  }

  return {
    moves,
    position: moves.reduce(applyMove, confirmedPosition),
    sources,
    selectedIndex,
    destinations: Array.from(new Set(selectedOptions.map(({ move }) => move.to))),
    isComplete: stepIndex === undefined,
    pressIndex,
    undoMove: () => setDraft({ version, played: played.slice(0, -1) }),
  };
}

export type Turn = ReturnType<typeof useTurn>;

import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { setReadPosition } from '../services/forumApi';
import { updateReadPosition } from '../services/forumCache';

const saveDelayMs = 1_500;

/**
 * Records that the topic was opened, and returns the function that reports the replies on screen.
 * A position that fails to save is not retried, since the next one replaces it.
 */
export function useReadPosition(topicId: string) {
  const position = useRef({ sequence: 0, lastSequence: Infinity });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const savePosition = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const { sequence, lastSequence } = position.current;
    updateReadPosition(topicId, sequence, lastSequence);
    setReadPosition(topicId, sequence).catch(noop);
  }, [topicId]);

  useEffect(() => {
    timer.current = setTimeout(savePosition, saveDelayMs);
    return () => {
      if (timer.current !== undefined) {
        savePosition();
      }
    };
  }, [savePosition]);

  return (sequence: number, lastSequence: number) => {
    if (sequence > position.current.sequence) {
      position.current = { sequence, lastSequence };
      timer.current ??= setTimeout(savePosition, saveDelayMs);
    }
  };
}

import { useRef } from 'react';
import { sendSocketMessage } from '../../../shared/realtime/socket';
import { typingIntervalMs } from '../store/typingStore';

/** Tells the peer that the user is typing, at most once in `typingIntervalMs`. */
export function useTypingReport(peerId: string) {
  const lastReportTime = useRef(0);

  return {
    reportTyping: () => {
      if (Date.now() - lastReportTime.current >= typingIntervalMs) {
        lastReportTime.current = Date.now();
        sendSocketMessage({ type: 'conversation.typing', peerId });
      }
    },
    /** A sent message ends the peer's indicator, so the next keystroke is reported at once. */
    resetTyping: () => {
      lastReportTime.current = 0;
    },
  };
}

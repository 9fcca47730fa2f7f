import type { Unsubscribe } from '../../../platform/subscription';
import { useSocketStatusStore } from '../../../shared/realtime/socket';
import { selectOwnParticipant, useRoomStore } from '../store/roomStore';
import type { LeaveReason } from '../types';
import { loadChatHistory } from './chat';
import { closeMicrophone, closeMicrophoneAfterDropout, stopCapture } from './microphone';
import { createPlayback } from './playback';
import { subscribeToRoom } from './roomChannel';

const reconnectTimeoutMs = 30_000;

/**
 * Connects the room's channel and audio, and restores both after a dropout. Calls `onLeave` when
 * the server ends the stay, or with `timedOut` after `reconnectTimeoutMs` without audio.
 */
export function connectToRoom(roomId: string, onLeave: (reason: LeaveReason) => void): Unsubscribe {
  const startTimeout = () => setTimeout(() => onLeave('timedOut'), reconnectTimeoutMs);
  const playback = createPlayback(roomId, handleConnectedChange);
  let timeout = startTimeout();
  let isSubscribed = false;

  function handleConnectedChange(isConnected: boolean): void {
    if (isConnected) {
      clearTimeout(timeout);
      useRoomStore.setState({ connection: 'connected' });
    } else if (useRoomStore.getState().connection !== 'reconnecting') {
      clearTimeout(timeout);
      timeout = startTimeout();
      useRoomStore.setState({ connection: 'reconnecting', activeSpeakerIds: [] });
      closeMicrophoneAfterDropout(roomId);
    }
  }

  function handleSnapshot(): void {
    const state = useRoomStore.getState();
    if (selectOwnParticipant(state)?.isMicrophoneOn && state.microphone === 'off') {
      closeMicrophone(roomId);
    }
    // A snapshot that only fills a version gap needs no new audio connection.
    if (!isSubscribed) {
      isSubscribed = true;
      playback.connect();
      void loadChatHistory(roomId);
    }
  }

  const subscriptions = [
    useSocketStatusStore.subscribe(({ isConnected }) => {
      if (!isConnected) {
        isSubscribed = false;
        playback.suspend();
        handleConnectedChange(false);
      }
    }),
    useRoomStore.subscribe(({ isInterrupted }, previous) => {
      if (isInterrupted !== previous.isInterrupted) {
        playback.setEnabled(!isInterrupted);
      }
    }),
    subscribeToRoom(roomId, { onSnapshot: handleSnapshot, onLeave }),
  ];

  return () => {
    clearTimeout(timeout);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopCapture();
    playback.close();
  };
}

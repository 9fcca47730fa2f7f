import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type AndroidChannel,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AudioSessionNotice } from '../audio';
import { createTaskQueue } from '../createTaskQueue';
import { prepareNotification } from './prepareNotification';

const { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;

const roomChannel: AndroidChannel = {
  id: 'room-audio',
  name: 'Live room audio',
  importance: AndroidImportance.LOW,
};

/** Keeps the Android process and its timers running. iOS uses its audio background mode. */
export interface ForegroundService {
  start: (notice: AudioSessionNotice) => Promise<void>;
  /** Android throws for this service type without the permission, or from the background. */
  addMicrophoneType: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createForegroundService(): ForegroundService {
  let currentNotice: AudioSessionNotice | undefined;

  // The service runs until stopForegroundService, so its task never resolves.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  async function displayNotice(foregroundServiceTypes: AndroidForegroundServiceType[]) {
    if (Platform.OS !== 'android' || !currentNotice) {
      return;
    }
    const notification = await prepareNotification(
      { id: roomChannel.id, ...currentNotice },
      roomChannel,
      { asForegroundService: true, foregroundServiceTypes, ongoing: true, autoCancel: false },
    );
    await notifee.displayNotification(notification);
  }

  // Operations run in call order, or a stop could overtake a start and leave the service running.
  const enqueue = createTaskQueue();

  return {
    start(notice) {
      currentNotice = notice;
      return enqueue(() => displayNotice([FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK]));
    },
    addMicrophoneType: () =>
      enqueue(() =>
        displayNotice([FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE]),
      ),
    stop() {
      currentNotice = undefined;
      return enqueue(async () => {
        // A switch of rooms keeps the service: Android kills an app whose service stops while a
        // start request is pending.
        if (!currentNotice) {
          await notifee.stopForegroundService();
        }
      });
    },
  };
}

import type { LocalImage } from '../../src/platform/images';
import type { Platform } from '../../src/platform/platform';
import { createFakeAudio } from './createFakeAudio';
import { createFakeFiles } from './createFakeFiles';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeKeychain, createFakeStorage } from './createFakeStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** Creates in-memory adapters. Reuse one across two renders to simulate an app restart. */
export function createFakePlatform() {
  return {
    serverUrl: 'http://server.test',
    appVersion: '1.2.3',
    audio: createFakeAudio(),
    clipboard: { copyText: jest.fn<Promise<void>, [string]>().mockResolvedValue() },
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFiles(),
    haptics: { playEffect: jest.fn() },
    imagePicker: { pickImages: jest.fn<Promise<LocalImage[]>, [number]>().mockResolvedValue([]) },
    imageResizer: { resizeImage: jest.fn(async (image: LocalImage) => image) },
    keychain: createFakeKeychain(),
    locale: {
      getRegionCode: jest.fn(() => 'GB'),
      uses24HourClock: jest.fn(() => true),
    },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    permissions: {
      requestMicrophone: jest.fn(async () => true),
      openSettings: jest.fn(async () => undefined),
    },
    privateImages: {
      loadSource: async (url: string, token: string) => ({
        uri: url,
        headers: { Authorization: `Bearer ${token}` },
      }),
    },
    share: { shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue() },
    storage: createFakeStorage(),
  } satisfies Platform;
}

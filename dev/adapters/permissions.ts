import type { Permissions } from '../../src/platform/permissions';
import { stopTracks } from './audio';

export const permissions: Permissions = {
  // A browser prompts for the microphone only through getUserMedia.
  requestMicrophone: () =>
    navigator.mediaDevices.getUserMedia({ audio: true }).then(
      (stream) => {
        stopTracks(stream);
        return true;
      },
      () => false,
    ),
  openSettings() {
    window.alert('Allow access in the site settings of your browser.');
    return Promise.resolve();
  },
};

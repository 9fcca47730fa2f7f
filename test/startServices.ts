import { act, waitFor } from '@testing-library/react-native';
import '../src/core/i18n';
import { useSessionStore } from '../src/shared/session/sessionStore';
import { startDataLayer } from '../src/shared/session/startDataLayer';
import { resetMemory } from './environment';

let stopDataLayer: (() => void) | undefined;

function stopServices() {
  stopDataLayer?.();
  stopDataLayer = undefined;
}

afterEach(stopServices);

/** Starts the data layer with no screens. A second call in one test simulates an app restart. */
export async function startServices() {
  stopServices();
  resetMemory();
  await act(async () => {
    stopDataLayer = startDataLayer();
  });
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('restoring'));
}

/** Advances Jest's fake timers, and runs the promises that they resolve. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

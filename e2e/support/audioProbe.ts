import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    audioProbe: { peers: RTCPeerConnection[]; streams: MediaStream[]; requestCount: number };
  }
}

const sampleDurationMs = 2000;
const minSpeechEnergy = 0.001;

/** Records the page's peer connections and its calls of getUserMedia. Pass it as `beforeLoad`. */
export function installAudioProbe(page: Page) {
  return page.addInitScript(() => {
    const probe: Window['audioProbe'] = { peers: [], streams: [], requestCount: 0 };
    window.audioProbe = probe;
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        probe.peers.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      probe.requestCount += 1;
      const stream = await getUserMedia(constraints);
      probe.streams.push(stream);
      return stream;
    };
  });
}

export function getMicrophoneRequestCount(page: Page): Promise<number> {
  return page.evaluate(() => window.audioProbe.requestCount);
}

export function isCapturing(page: Page): Promise<boolean> {
  return page.evaluate(() => window.audioProbe.streams.some((stream) => stream.active));
}

/** Replaces the captured speech with silence, or restores it. The microphone stays open. */
export function setSpeechEnabled(page: Page, isEnabled: boolean): Promise<void> {
  return page.evaluate((value) => {
    const tracks = window.audioProbe.streams.flatMap((stream) => stream.getTracks());
    tracks.forEach((track) => (track.enabled = value));
  }, isEnabled);
}

/** Returns the audio energy that the page receives during one sample, over all tracks. */
function measureReceivedEnergy(page: Page): Promise<number> {
  return page.evaluate(async (durationMs) => {
    const peers = window.audioProbe.peers.filter((peer) => peer.connectionState === 'connected');
    async function getTotalEnergy() {
      const reports = await Promise.all(peers.map((peer) => peer.getStats()));
      return reports
        .flatMap((report) => Array.from(report.values()))
        .filter((entry) => entry.type === 'inbound-rtp')
        .reduce((total, entry) => total + (entry.totalAudioEnergy ?? 0), 0);
    }
    const initialEnergy = await getTotalEnergy();
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    return (await getTotalEnergy()) - initialEnergy;
  }, sampleDurationMs);
}

export async function expectSpeech(page: Page): Promise<void> {
  await expect.poll(() => measureReceivedEnergy(page)).toBeGreaterThan(minSpeechEnergy);
}

export async function expectSilence(page: Page): Promise<void> {
  await expect.poll(() => measureReceivedEnergy(page)).toBeLessThan(minSpeechEnergy / 100);
}

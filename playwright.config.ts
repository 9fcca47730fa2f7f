import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { audioPort, previewPort, previewUrl, serverPort, serverUrl } from './e2e/support/addresses';
import { findChromium } from './e2e/support/findChromium';

const viteOptions = '--config dev/vite.config.mjs --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'journeys', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-lcd-text',
        '--font-render-hinting=none',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${join(__dirname, 'e2e/support/speech.wav')}`,
      ],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'go -C server run ./dev --temporary',
      url: `${serverUrl}/healthz`,
      env: {
        HTTP_ADDRESS: `127.0.0.1:${serverPort}`,
        AUDIO_UDP_PORT: String(audioPort),
        AUDIO_TCP_PORT: String(audioPort),
      },
      timeout: 400_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      name: 'preview',
      command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${previewPort}`,
      url: previewUrl,
      env: { VITE_SERVER_URL: serverUrl },
      timeout: 400_000,
    },
  ],
});

import type { Page } from '@playwright/test';
import {
  expectSilence,
  expectSpeech,
  getMicrophoneRequestCount,
  installAudioProbe,
  isCapturing,
  setSpeechEnabled,
} from './support/audioProbe';
import { getButton } from './support/buttons';
import { expect } from './support/fixtures';
import { installOpusFrameProbe, listOpusFrames } from './support/opusFrameProbe';
import { createRoom, runHostTool, speakerOptions, test, unmute } from './support/rooms';
import { createUser } from './support/users';

/** -50 dBov. */
const minAudibleLevel = 0.003;

test('a listener hears the host until the host mutes, and never opens the microphone', async ({
  liveRoom: { host, listener },
}) => {
  await unmute(host.page);
  await expectSpeech(listener.page);
  await expect(getButton(listener.page, 'Maya Okafor, Host, speaking')).toBeVisible();

  await getButton(host.page, 'Mic on. Mute').click();
  await expectSilence(listener.page);
  expect(await isCapturing(host.page)).toBe(false);
  expect(await getMicrophoneRequestCount(listener.page)).toBe(0);
});

test('speech that follows silence reaches a listener from its first frame', async ({
  openApp,
  createMember,
}) => {
  const hostUser = await createUser('Maya Okafor');
  const { id: roomId } = await createRoom(hostUser);
  const createOptions = (direction: 'sendonly' | 'recvonly') => ({
    ...speakerOptions,
    route: `/rooms/${roomId}`,
    beforeLoad: (page: Page) =>
      Promise.all([installAudioProbe(page), installOpusFrameProbe(page, direction)]),
  });
  const host = await openApp(hostUser, createOptions('sendonly'));
  const listener = await createMember('Leo Brandt', createOptions('recvonly'));
  await unmute(host.page);
  await expectSpeech(listener.page);
  const firstFrameIndex = (await listOpusFrames(host.page)).length;

  for (const isSpeaking of [false, true, false, true, false]) {
    await setSpeechEnabled(host.page, isSpeaking);
    await (isSpeaking ? expectSpeech : expectSilence)(listener.page);
  }

  const sentFrames = (await listOpusFrames(host.page)).slice(firstFrameIndex);
  const receivedPayloads = (await listOpusFrames(listener.page)).map(({ payload }) => payload);
  const droppedFrames = sentFrames.filter(({ payload }) => !receivedPayloads.includes(payload));
  const audibleFrames = sentFrames.filter(({ audioLevel }) => audioLevel >= minAudibleLevel);
  expect(audibleFrames, 'the frames with speech').not.toEqual([]);
  expect(droppedFrames, 'the frames that the relay dropped as silence').not.toEqual([]);
  expect(droppedFrames.filter((frame) => audibleFrames.includes(frame))).toEqual([]);
  await host.api.post('/rooms/{roomId}/end', { path: { roomId } });
});

test('the host hears an invited speaker until the host mutes them', async ({
  liveRoom: { host, listener },
}) => {
  await runHostTool(host.page, 'Leo Brandt', 'Invite to speak');
  await getButton(listener.page, 'Accept').click();
  await unmute(listener.page);
  await expectSpeech(host.page);

  await runHostTool(host.page, 'Leo Brandt', 'Mute');
  await expect(getButton(listener.page, 'Muted by host')).toBeDisabled();
  await expectSilence(host.page);
  expect(await isCapturing(listener.page)).toBe(false);
});

test('after a dropout a listener has their raised hand and the audio again', async ({
  liveRoom: { host, listener },
}) => {
  await unmute(host.page);
  await getButton(listener.page, 'Raise hand').click();
  await expect(listener.page.getByText('You’re number 1')).toBeVisible();

  await listener.context.setOffline(true);
  await expect(listener.page.getByText('Reconnecting…')).toBeVisible();
  await listener.context.setOffline(false);

  await expect(listener.page.getByText('Reconnecting…')).toBeHidden();
  await expect(listener.page.getByText('You’re number 1')).toBeVisible();
  await expectSpeech(listener.page);
});

test('after 30 s without a connection a listener returns to the room list', async ({
  liveRoom: { listener },
}) => {
  await listener.context.setOffline(true);

  await expect(listener.page.getByText(/^Live rooms need a connection/)).toBeVisible({
    timeout: 60_000,
  });
  await expect(listener.page.getByRole('tab', { name: 'Rooms', selected: true })).toBeVisible();
});

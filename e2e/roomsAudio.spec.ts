import {
  expectSilence,
  expectSpeech,
  getMicrophoneRequestCount,
  isCapturing,
} from './support/audioProbe';
import { getButton } from './support/buttons';
import { expect } from './support/fixtures';
import { runHostTool, test, unmute } from './support/rooms';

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

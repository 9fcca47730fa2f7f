import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Environment } from '../../../../test/environment';
import { dropResponse, failWith } from '../../../../test/fakeServer';
import { buildMessage } from '../../../../test/messageBuilders';
import { pressButton } from '../../../../test/pressButton';
import {
  createThreadEnvironment,
  getInput,
  openThread,
  sendRoute,
  sendText,
} from '../../../../test/threadEnvironment';

let environment: Environment;

function acceptMessages() {
  environment.server.on(sendRoute, ({ body }) =>
    buildMessage({ senderId: environment.account.id, ...(body as object) }),
  );
}

beforeEach(async () => {
  environment = await createThreadEnvironment();
});

it('shows a message before the server answers', async () => {
  environment.server.on(sendRoute, () => new Promise(() => undefined));
  await openThread(environment);

  await sendText('I’ll bring the flag');

  expect(await screen.findByText('I’ll bring the flag')).toBeOnTheScreen();
  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

it('disables Send while picked photos are being shrunk', async () => {
  const { imagePicker, imageResizer } = environment.platform;
  const image = { uri: 'file:///picked.jpg', width: 4000, height: 3000 };
  let finishResize;
  imagePicker.pickImages.mockResolvedValue([image]);
  imageResizer.resizeImage.mockReturnValue(new Promise((resolve) => (finishResize = resolve)));
  await openThread(environment);
  fireEvent.changeText(getInput(), 'Our view');

  await pressButton('Attach photos');

  expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  finishResize(image);
  expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeOnTheScreen();
});

it('sends the same id again on Retry after lost responses', async () => {
  environment.server.on(sendRoute, dropResponse);
  await openThread(environment);
  await sendText('Hello');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  acceptMessages();

  fireEvent.press(retryButton);

  await screen.findByLabelText('Sent');
  const bodies = environment.server.getRequests(sendRoute).map(({ body }) => JSON.stringify(body));
  expect(new Set(bodies).size).toBe(1);
});

it('returns a rejected message to the composer on Edit', async () => {
  environment.server.on(sendRoute, failWith(403, 'recipientUnavailable'));
  await openThread(environment);
  await sendText('Hello');
  await screen.findByText('Not sent. You can’t message this member.');
  fireEvent.changeText(getInput(), 'Anyone there?');

  await pressButton('Edit');

  expect(getInput()).toHaveDisplayValue('Hello\nAnyone there?');
});

it('sends each photo as a message, with the text on the last', async () => {
  const image = { uri: 'file:///photo.jpg', width: 400, height: 300 };
  environment.platform.imagePicker.pickImages.mockResolvedValue([image, image]);
  acceptMessages();
  await openThread(environment);
  await pressButton('Attach photos');
  await screen.findByRole('button', { name: 'Remove photo 2' });

  await sendText('Our seats');

  await waitFor(() =>
    expect(environment.server.getRequests(sendRoute)).toMatchObject([
      { body: { text: '', imageId: expect.any(String) } },
      { body: { text: 'Our seats', imageId: expect.any(String) } },
    ]),
  );
});

it.each([
  [2000, '2,000 / 2,000', false],
  [2001, '2,001 / 2,000', true],
])('counts %d emoji as "%s"', async (emojiCount, expectedCounter, isRefused) => {
  await openThread(environment);

  fireEvent.changeText(getInput(), '😀'.repeat(emojiCount));

  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send', disabled: isRefused })).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  await openThread(environment);
  fireEvent.changeText(getInput(), 'Half a thought');

  screen.unmount();
  await openThread(environment);

  expect(getInput()).toHaveDisplayValue('Half a thought');
});

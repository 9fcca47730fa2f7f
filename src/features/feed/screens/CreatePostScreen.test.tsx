import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildFeedItem } from '../../../../test/feedBuilders';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

let environment: Environment;

async function composePost(caption: string) {
  await pressButton('Add photos');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  fireEvent.changeText(screen.getByLabelText('Caption'), caption);
}

beforeEach(async () => {
  environment = await createEnvironment();
  const image = { uri: 'file:///photo.jpg', width: 400, height: 300 };
  environment.platform.imagePicker.pickImages.mockResolvedValue([image, image]);
  environment.server.on('GET /feed', { items: [] });
  await renderApp(environment);
  await screen.findByText('Quiet before kick-off');
  await pressButton('New post');
});

it('asks for a photo', async () => {
  await pressButton('Post');

  expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
});

it('refuses a caption of 1,001 characters', async () => {
  await composePost('⚽'.repeat(1_001));

  await pressButton('Post');

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
});

it('shows a post written offline, and sends it with its photos on reconnect', async () => {
  environment.server.on('POST /posts', ({ body }) => buildFeedItem(body as object));
  await composePost(' Under the lights ');
  await environment.setOnline(false);
  await pressButton('Post');
  await screen.findByText('Under the lights');

  await environment.setOnline(true);

  await screen.findByRole('button', { name: 'Like, 0 likes' });
  const imageIds = environment.server.getRequests('POST /media').map(({ query }) => query.id);
  expect(environment.server.getRequests('POST /posts')).toMatchObject([
    { body: { caption: 'Under the lights', imageIds } },
  ]);
});

it('returns a rejected post to the composer on Edit', async () => {
  environment.server.on('POST /posts', failWith(400, 'invalidRequest'));
  await composePost('Under the lights');
  await pressButton('Post');

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Under the lights')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo 2' })).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImage, buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { createId } from '../../../shared/api/createId';

const addRoute = 'PUT /albums/{albumId}/photos/{photoId}';
const pickedImage = { uri: 'file:///photo.jpg', width: 400, height: 300 };
let environment: Environment;

async function openAlbum(photoCount: number, ownerId = environment.account.id) {
  const id = createId();
  environment.server.on('GET /albums/{albumId}', {
    id,
    owner: buildUser({ id: ownerId }),
    title: 'Away days',
    photos: Array.from({ length: photoCount }, () => buildImage()),
    createdAt: '2026-08-01T12:00:00Z',
  });
  await renderApp(environment, { route: `/albums/${id}` });
  await screen.findByText('Away days');
  return id;
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.platform.imagePicker.pickImages.mockResolvedValue([pickedImage, pickedImage]);
  environment.server.on(addRoute);
});

it('limits the picker to the photos that fit', async () => {
  await openAlbum(98);

  await pressButton('Add photos');

  await screen.findByText('100 photos');
  expect(environment.platform.imagePicker.pickImages).toHaveBeenCalledWith(2);
});

it('says that a full album takes no more photos', async () => {
  await openAlbum(100);

  await pressButton('Add photos');

  expect(await screen.findByText('This album is full. It holds 100 photos.')).toBeOnTheScreen();
});

it('retries only the photo that failed', async () => {
  environment.server.on(addRoute, (request) => {
    environment.server.on(addRoute);
    return failWith(409, 'albumFull')(request);
  });
  await openAlbum(0);
  await pressButton('Add photos');
  await screen.findByText('1 photo');

  await pressButton('Retry');

  await screen.findByText('2 photos');
  expect(environment.server.getRequests(addRoute)).toHaveLength(3);
  expect(environment.server.getRequests('POST /media')).toHaveLength(2);
});

it('adds the photos that were picked offline after a restart', async () => {
  const albumId = await openAlbum(0);
  await environment.setOnline(false);
  await pressButton('Add photos');
  await screen.findAllByRole('button', { name: 'Photo waiting to be added' });
  screen.unmount();
  await renderApp(environment);

  await environment.setOnline(true);

  await waitFor(() =>
    expect(environment.server.getRequests(addRoute)).toMatchObject([
      { path: { albumId } },
      { path: { albumId } },
    ]),
  );
});

it('discards the photos of an album that was deleted meanwhile, and says so', async () => {
  environment.server.on(addRoute, failWith(404, 'notFound'));
  await openAlbum(0);

  await pressButton('Add photos');

  expect(await screen.findByText(/^That album was deleted/)).toBeOnTheScreen();
  expect(environment.platform.files.keptImages.size).toBe(0);
});

it('keeps a typed title when renaming fails', async () => {
  environment.server.on('PUT /albums/{albumId}', failWith(429, 'rateLimited'));
  await openAlbum(0);
  await pressButton('Album options');
  await pressButton('Rename album');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Cup runs');

  await pressButton('Save');

  await screen.findByText(/going a bit fast/);
  expect(screen.getByDisplayValue('Cup runs')).toBeOnTheScreen();
});

it('offers Report on another user’s photo', async () => {
  await openAlbum(1, createId());

  await pressButton('Photo 1 of 1');

  expect(await screen.findByRole('button', { name: 'Report photo' })).toBeOnTheScreen();
});

it('offers no changes in another user’s album', async () => {
  await openAlbum(1, createId());

  expect(screen.queryByRole('button', { name: /Add photos|Album options/ })).toBeNull();
});

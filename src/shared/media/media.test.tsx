import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { buildImage } from '../../../test/builders';
import { createEnvironment, type Environment, sessionToken } from '../../../test/environment';
import { failWith } from '../../../test/fakeServer';
import { startServices } from '../../../test/startServices';
import { queryClient } from '../api/queryClient';
import { useCurrentToastStore } from '../components/toast/toastStore';
import { AttachmentStrip } from './AttachmentStrip';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { maxPhotoDimension, pickPhotos } from './pickPhotos';
import { uploadPhoto } from './uploads';

const pickedImage = { uri: 'file:///picked.jpg', width: 4000, height: 3000 };
let environment: Environment;

function renderWithQueries(element: ReactElement) {
  render(<QueryClientProvider client={queryClient}>{element}</QueryClientProvider>);
}

function pickImages(count: number) {
  environment.platform.imagePicker.pickImages.mockResolvedValue(Array(count).fill(pickedImage));
  return pickPhotos(count);
}

beforeEach(async () => {
  environment = await createEnvironment();
  await startServices();
});

describe('pickPhotos', () => {
  it('keeps the shrunk file', async () => {
    const { imageResizer, files } = environment.platform;
    imageResizer.resizeImage.mockResolvedValue({ uri: 'shrunk.jpg', width: 2048, height: 1536 });

    const [photo] = await pickImages(1);

    expect(imageResizer.resizeImage).toHaveBeenCalledWith(pickedImage, maxPhotoDimension);
    expect(files.keptImages.get(photo.file)).toBe('shrunk.jpg');
  });

  it('leaves out an unreadable file and says so', async () => {
    environment.platform.imageResizer.resizeImage.mockRejectedValueOnce(new Error('unreadable'));

    expect(await pickImages(3)).toHaveLength(2);
    expect(useCurrentToastStore.getState().toast?.message).toMatch(/^A file couldn’t be read/);
  });
});

describe('AttachmentStrip', () => {
  it('asks the picker only for the remaining count', async () => {
    const onChange = jest.fn();
    renderWithQueries(<AttachmentStrip photos={[buildImage()]} maxCount={4} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));

    await waitFor(() => expect(onChange).toHaveBeenCalled());
    expect(environment.platform.imagePicker.pickImages).toHaveBeenCalledWith(3);
  });

  it('deletes the file of a removed photo', async () => {
    const photos = await pickImages(2);
    renderWithQueries(<AttachmentStrip photos={photos} maxCount={4} onChange={jest.fn()} />);

    fireEvent.press(screen.getByRole('button', { name: 'Remove photo 1' }));

    expect([...environment.platform.files.keptImages.keys()]).toEqual([photos[1].file]);
  });
});

describe('PhotoGrid', () => {
  it.each([1, 2, 3, 4, 5, 6])('shows all of %d photos', (count) => {
    renderWithQueries(<PhotoGrid photos={Array.from({ length: count }, () => buildImage())} />);

    expect(screen.getAllByRole('button', { name: /^Photo \d of/ })).toHaveLength(count);
  });

  it('loads the thumbnail of a private image with the token', async () => {
    const image = buildImage({ isPrivate: true });

    renderWithQueries(<PhotoGrid photos={[image]} />);

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
        uri: environment.platform.serverUrl + image.thumbnailUrl,
        headers: { Authorization: `Bearer ${sessionToken}` },
      }),
    );
  });

  it('offers Retry only on the photo whose upload failed', async () => {
    const photos = await pickImages(2);
    await uploadPhoto(photos[0]);
    environment.server.on('POST /media', failWith(400, 'imageCorrupt'));
    await expect(uploadPhoto(photos[1])).rejects.toMatchObject({ code: 'imageCorrupt' });

    renderWithQueries(<PhotoGrid photos={photos} onRetryUpload={jest.fn()} />);

    expect(screen.getAllByRole('button', { name: 'Retry upload' })).toHaveLength(1);
  });

  it('opens the viewer at the tapped photo', () => {
    renderWithQueries(<PhotoGrid photos={[buildImage(), buildImage(), buildImage()]} />);

    fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 3' }));

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });
});

it('passes the viewed photo to an action of the viewer', () => {
  const photos = [buildImage(), buildImage()];
  const action = { label: 'Delete', icon: 'trash-outline', onPress: jest.fn() } as const;
  renderWithQueries(
    <PhotoViewer photos={photos} initialIndex={1} actions={[action]} onClose={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(action.onPress).toHaveBeenCalledWith(photos[1]);
});

import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker, imageResizer, privateImages } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const image = { uri: 'file:///a.jpg', width: 400, height: 300 };

beforeEach(() => jest.resetAllMocks());

it('truncates a selection that exceeds maxCount', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [image, image, image] });
  expect(await imagePicker.pickImages(2)).toEqual([image, image]);
});

it('does not open the picker when maxCount is 0', async () => {
  await imagePicker.pickImages(0);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('returns no images when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await imagePicker.pickImages(1)).toEqual([]);
});

it('rejects when the picker reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });
  await expect(imagePicker.pickImages(1)).rejects.toThrow('permission');
});

it('never enlarges an image', async () => {
  const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
  createResizedImage.mockResolvedValue(image);
  await imageResizer.resizeImage(image, 2048);
  expect(createResizedImage.mock.lastCall.at(-1)).toMatchObject({ onlyScaleDown: true });
});

it('puts the token into an array source, the only form whose headers Android sends', async () => {
  const uri = 'https://server.test/media/a.jpg';
  const expected = [{ uri, headers: { Authorization: 'Bearer secret' } }];
  expect(await privateImages.loadSource(uri, 'secret')).toEqual(expected);
});

import { FileSystem } from 'react-native-file-access';
import { files } from './files';

jest.mock('uuid', () => ({ v4: () => 'image-id' }));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents' },
  FileSystem: { cp: jest.fn(), exists: jest.fn(), mkdir: jest.fn(), unlink: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

it('copies an image into an existing directory and returns a relative reference', async () => {
  jest.mocked(FileSystem.mkdir).mockRejectedValue(new Error('EEXIST'));
  jest.mocked(FileSystem.exists).mockResolvedValue(true);
  expect(await files.keepImage('file:///tmp/a')).toBe('image-id.jpg');
  expect(FileSystem.cp).toHaveBeenCalledWith(
    'file:///tmp/a',
    '/documents/kept-images/image-id.jpg',
  );
});

it('appends a file URI with its name and type to the form', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValue(true);
  const form = { append: jest.fn() };
  await files.appendToForm(form, 'file', 'a.jpg');
  const expected = {
    uri: 'file:///documents/kept-images/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  };
  expect(form.append).toHaveBeenCalledWith('file', expected);
});

it('rejects the upload part of a missing file', async () => {
  await expect(files.appendToForm(new FormData(), 'file', 'a.jpg')).rejects.toThrow('a.jpg');
});

it('does not unlink a missing file', async () => {
  await files.deleteImage('a.jpg');
  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

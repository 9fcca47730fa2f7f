import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import type { FileReference, Files } from '../files';

// iOS moves DocumentDir on each app update, so a reference holds only the file name.
const imageDirectory = `${Dirs.DocumentDir}/kept-images`;

const getPath = (reference: FileReference) => `${imageDirectory}/${reference}`;
const getUri = (reference: FileReference) => `file://${getPath(reference)}`;

async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export const files: Files = {
  async keepImage(uri) {
    // On Android, mkdir rejects if the directory exists, and a concurrent call may create it.
    await FileSystem.mkdir(imageDirectory).catch(async (error: unknown) => {
      if (!(await FileSystem.exists(imageDirectory))) {
        throw error;
      }
    });
    const reference = `${createUuid()}.jpg`;
    await FileSystem.cp(uri, getPath(reference));
    return reference;
  },
  getDisplayUri: getUri,
  async appendToForm(form, fieldName, reference) {
    // A missing file would otherwise fail as a network error, which is retried without end.
    if (!(await FileSystem.exists(getPath(reference)))) {
      throw new Error(`No file exists for reference ${reference}.`);
    }
    form.append(fieldName, { uri: getUri(reference), name: reference, type: 'image/jpeg' });
  },
  deleteImage: (reference) => deletePath(getPath(reference)),
  deleteAllImages: () => deletePath(imageDirectory),
};

import { create } from 'zustand';
import { getPlatform } from '../../platform/platform';
import { api } from '../api/client';
import type { Schema } from '../api/schema';
import type { LocalPhoto } from './photo';

const uploadTimeoutMs = 120_000;

export type Upload =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: unknown }
  | { status: 'uploaded'; image: Schema<'Image'> };

const useUploadStore = create<Record<string, Upload | undefined>>(() => ({}));

/** The upload state of a photo, or nothing if its upload has not started. */
export function useUpload(photoId: string): Upload | undefined {
  return useUploadStore((uploads) => uploads[photoId]);
}

/** Makes the next `uploadPhoto` of each photo send its file again. */
export function resetUploads(photos: readonly LocalPhoto[]): void {
  useUploadStore.setState(Object.fromEntries(photos.map((photo) => [photo.id, undefined])));
}

export function clearUploads(): void {
  useUploadStore.setState({}, true);
}

/** Uploads a photo unless it is uploaded already. To retry after a rejection, call it again. */
export async function uploadPhoto(photo: LocalPhoto): Promise<Schema<'Image'>> {
  const previousUpload = useUploadStore.getState()[photo.id];
  if (previousUpload?.status === 'uploaded') {
    return previousUpload.image;
  }
  const setUpload = (upload: Upload) => useUploadStore.setState({ [photo.id]: upload });
  setUpload({ status: 'uploading', progress: 0 });
  try {
    const form = new FormData();
    await getPlatform().files.appendToForm(form, 'file', photo.file);
    const image = await api.post('/media', {
      query: { id: photo.id },
      body: form,
      timeoutMs: uploadTimeoutMs,
      onUploadProgress: (progress) => {
        // axios throttles progress events, so the last one can arrive after the response.
        if (useUploadStore.getState()[photo.id]?.status === 'uploading') {
          setUpload({ status: 'uploading', progress });
        }
      },
    });
    setUpload({ status: 'uploaded', image });
    return image;
  } catch (error) {
    setUpload({ status: 'failed', error });
    throw error;
  }
}

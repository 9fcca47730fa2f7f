import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasErrorCode } from '../../../shared/api/apiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { deleteLocalPhotos, type LocalPhoto } from '../../../shared/media/photo';
import { resetUploads, uploadPhoto } from '../../../shared/media/uploads';
import { addAlbumPhoto } from '../services/albumsApi';

export interface AlbumUpload {
  albumId: string;
  photo: LocalPhoto;
  /** Why the photo was not added, worded for the user. Unset while it waits or is being sent. */
  failureReason?: string;
}

/** Album photos bypass the write queue, where a hundred uploads would hold up every message. */
const useUploadStore = create<{ uploads: AlbumUpload[] }>(() => ({ uploads: [] }));
let isSending = false;

function updateUploads(update: (uploads: AlbumUpload[]) => AlbumUpload[]): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: update(uploads) }));
}

function setFailureReason(photoId: string, failureReason: string | undefined): void {
  updateUploads((uploads) =>
    uploads.map((upload) => (upload.photo.id === photoId ? { ...upload, failureReason } : upload)),
  );
}

function findWaitingUpload(): AlbumUpload | undefined {
  return useUploadStore.getState().uploads.find((upload) => !upload.failureReason);
}

async function sendUpload(upload: AlbumUpload): Promise<void> {
  const { albumId, photo } = upload;
  try {
    const image = await uploadPhoto(photo);
    // A sign-out or the deletion of the album discards an upload in flight.
    if (useUploadStore.getState().uploads.includes(upload)) {
      await addAlbumPhoto(albumId, image);
      discardAlbumUploads([upload]);
    }
  } catch (error) {
    if (hasErrorCode(error, 'imageUnavailable')) {
      resetUploads([photo]);
    }
    setFailureReason(photo.id, getErrorMessage(error));
  }
}

/** Sends one photo at a time, so that the album keeps the order in which they were picked. */
async function sendWaitingUploads(): Promise<void> {
  if (isSending) {
    return;
  }
  isSending = true;
  for (let upload = findWaitingUpload(); upload; upload = findWaitingUpload()) {
    await sendUpload(upload);
  }
  isSending = false;
}

/** Uploads `photos` and adds them to the album. It continues when the user leaves the screen. */
export function startAlbumUploads(albumId: string, photos: LocalPhoto[]): void {
  updateUploads((uploads) => [...uploads, ...photos.map((photo) => ({ albumId, photo }))]);
  void sendWaitingUploads();
}

export function retryAlbumUploads(failedUploads: AlbumUpload[]): void {
  failedUploads.forEach(({ photo }) => setFailureReason(photo.id, undefined));
  void sendWaitingUploads();
}

/** Removes the uploads and deletes their local files. */
export function discardAlbumUploads(discardedUploads: AlbumUpload[]): void {
  const photos = discardedUploads.map(({ photo }) => photo);
  updateUploads((uploads) => uploads.filter(({ photo }) => !photos.includes(photo)));
  deleteLocalPhotos(photos);
}

export function clearAlbumUploads(): void {
  updateUploads(() => []);
}

export function useAlbumUploads(albumId: string): AlbumUpload[] {
  return useUploadStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.albumId === albumId)),
  );
}

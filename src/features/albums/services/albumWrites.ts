import { t } from 'i18next';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { Schema } from '../../../shared/api/schema';
import { showToast } from '../../../shared/components/toast/toastStore';
import type { LocalPhoto } from '../../../shared/media/photo';
import { uploadPhoto } from '../../../shared/media/uploads';
import { discardWrites, enqueueWrite } from '../../../shared/offline/writeQueue';
import type { QueuedWrite, WriteType } from '../../../shared/offline/writeType';
import { addCachedPhoto } from './albumCache';
import { addAlbumPhoto } from './albumsApi';

interface AlbumPhotoPayload {
  albumId: string;
  photo: LocalPhoto;
}

export type AlbumUpload = QueuedWrite<AlbumPhotoPayload>;

export const albumPhotoWrite: WriteType<AlbumPhotoPayload, Schema<'Image'>> = {
  name: 'albumPhoto',
  isBulk: true,
  async send({ payload: { albumId, photo } }) {
    // The queue has uploaded the photo, so this call only returns its image.
    const image = await uploadPhoto(photo);
    try {
      await addAlbumPhoto(albumId, image.id);
      return image;
    } catch (error) {
      // A deleted album has no screen that could show its rejected writes.
      if (hasErrorCode(error, 'notFound')) {
        discardAlbumUploads(albumId);
        showToast(t('albums:uploads.albumDeleted'), { tone: 'error' });
      }
      throw error;
    }
  },
  onSuccess: (image, { payload }) => addCachedPhoto(payload.albumId, image),
};

/** Queues one write per photo, so that a rejected photo does not block the others. */
export function enqueueAlbumUploads(albumId: string, photos: LocalPhoto[]): void {
  photos.forEach((photo) => enqueueWrite(albumPhotoWrite, { albumId, photo }, [photo]));
}

export function discardAlbumUploads(albumId: string): void {
  discardWrites(albumPhotoWrite, (payload) => payload.albumId === albumId);
}

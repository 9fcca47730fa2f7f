import type { FileReference } from '../../platform/files';
import { getPlatform } from '../../platform/platform';
import type { Schema } from '../api/schema';

/** A picked and shrunk photo on the device. It is plain JSON, so drafts and writes can hold it. */
export interface LocalPhoto {
  /** Also the id of the image on the server, once it is uploaded. */
  id: string;
  file: FileReference;
  width: number;
  height: number;
}

export type Photo = Schema<'Image'> | LocalPhoto;

export function isLocalPhoto(photo: Photo): photo is LocalPhoto {
  return 'file' in photo;
}

/** Deletes the files of the local photos among `photos`. */
export function deleteLocalPhotos(photos: readonly Photo[]): void {
  for (const photo of photos.filter(isLocalPhoto)) {
    void getPlatform().files.deleteImage(photo.file);
  }
}

import { t } from 'i18next';
import { create } from 'zustand';
import type { LocalImage } from '../../platform/images';
import { getPlatform } from '../../platform/platform';
import { createId } from '../api/createId';
import { showToast } from '../components/toast/toastStore';
import type { LocalPhoto } from './photo';

export const maxPhotoDimension = 2048;

const usePreparationStore = create(() => ({ isPreparing: false }));

/** Whether picked photos are being shrunk. A composer must not submit without them meanwhile. */
export function useIsPreparingPhotos(): boolean {
  return usePreparationStore((state) => state.isPreparing);
}

async function createLocalPhoto(image: LocalImage): Promise<LocalPhoto> {
  const { imageResizer, files } = getPlatform();
  const { uri, width, height } = await imageResizer.resizeImage(image, maxPhotoDimension);
  return { id: createId(), file: await files.keepImage(uri), width, height };
}

/**
 * Lets the user pick up to `maxCount` photos, and shrinks and keeps them. It never rejects: a
 * failure is shown in a toast. Pass photos that end up unused to `deleteLocalPhotos`.
 */
export async function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
  let images: LocalImage[];
  try {
    images = await getPlatform().imagePicker.pickImages(maxCount);
  } catch {
    showToast(t('media:pickerFailed'), { tone: 'error' });
    return [];
  }

  const photos: LocalPhoto[] = [];
  let unreadableCount = 0;
  usePreparationStore.setState({ isPreparing: true });
  // One at a time, since each decoded photo takes tens of megabytes.
  for (const image of images) {
    try {
      photos.push(await createLocalPhoto(image));
    } catch {
      unreadableCount += 1;
    }
  }
  usePreparationStore.setState({ isPreparing: false });
  if (unreadableCount > 0) {
    showToast(t('media:unreadable', { count: unreadableCount }), { tone: 'error' });
  }
  return photos;
}

import { useState } from 'react';
import type { LocalPhoto } from './photo';
import { pickPhotos } from './pickPhotos';

/** `pickPhotos` for a button, which is busy from the tap until `onPick` is called. */
export function usePhotoPicker(maxCount: number, onPick: (photos: LocalPhoto[]) => void) {
  const [isPicking, setIsPicking] = useState(false);

  async function openPicker() {
    setIsPicking(true);
    const photos = await pickPhotos(maxCount);
    setIsPicking(false);
    onPick(photos);
  }

  return { isPicking, openPicker: () => void openPicker() };
}

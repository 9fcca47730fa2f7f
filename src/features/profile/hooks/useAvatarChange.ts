import { useEffect, useState } from 'react';
import { deleteLocalPhotos, type LocalPhoto } from '../../../shared/media/photo';

/** The unsaved change of an avatar: none, a new photo, or its removal. */
export function useAvatarChange(savedAvatarUrl: string | undefined) {
  const [change, setChange] = useState<{ photo: LocalPhoto | undefined }>();
  const photo = change?.photo;

  useEffect(() => () => deleteLocalPhotos(photo ? [photo] : []), [photo]);

  return {
    photo,
    isRemoved: change !== undefined && photo === undefined && savedAvatarUrl !== undefined,
    setPhoto: (newPhoto: LocalPhoto | undefined) => setChange({ photo: newPhoto }),
  };
}

import { useMutation } from '@tanstack/react-query';
import { deleteLocalPhotos, type LocalPhoto } from '../../../shared/media/photo';
import { uploadPhoto } from '../../../shared/media/uploads';
import { setAccount } from '../../../shared/session/session';
import { completeProfileSetup } from '../services/authApi';

interface ProfileSetup {
  username: string;
  displayName: string;
  photo?: LocalPhoto;
}

/** Uploads the avatar, if any, and completes the profile, which opens Home. */
export function useProfileSetup() {
  return useMutation({
    async mutationFn({ photo, ...names }: ProfileSetup) {
      const avatar = photo && (await uploadPhoto(photo));
      return completeProfileSetup({ ...names, avatarId: avatar?.id });
    },
    onSuccess(account, { photo }) {
      setAccount(account);
      deleteLocalPhotos(photo ? [photo] : []);
    },
  });
}

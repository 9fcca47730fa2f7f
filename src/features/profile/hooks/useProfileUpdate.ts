import { useMutation } from '@tanstack/react-query';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import type { LocalPhoto } from '../../../shared/media/photo';
import { uploadPhoto } from '../../../shared/media/uploads';
import { setAccount } from '../../../shared/session/session';
import { updateProfile } from '../services/profileApi';

interface ProfileUpdate extends Omit<Schema<'ProfileUpdateRequest'>, 'avatarId'> {
  photo?: LocalPhoto;
}

/** Uploads the new avatar, if any, and saves the profile. */
export function useProfileUpdate() {
  return useMutation({
    async mutationFn({ photo, ...request }: ProfileUpdate) {
      const avatar = photo && (await uploadPhoto(photo));
      return updateProfile({ ...request, avatarId: avatar?.id });
    },
    onSuccess(account) {
      setAccount(account);
      // Any list can show the user's name and avatar.
      void queryClient.invalidateQueries();
    },
  });
}

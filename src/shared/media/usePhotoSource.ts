import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSourcePropType } from 'react-native';
import { getPlatform } from '../../platform/platform';
import { resolveServerUrl } from '../api/serverUrl';
import { useSessionStore } from '../session/sessionStore';
import { isLocalPhoto, type Photo } from './photo';

export type PhotoSize = 'thumbnail' | 'full';

function getPhotoUri(photo: Photo, size: PhotoSize): string {
  if (isLocalPhoto(photo)) {
    return getPlatform().files.getDisplayUri(photo.file);
  }
  return resolveServerUrl(size === 'full' ? photo.url : photo.thumbnailUrl);
}

/** The `<Image source>` of a photo. That of a private one is undefined until it is authorized. */
export function usePhotoSource(
  photo: Photo,
  size: PhotoSize,
): { source: ImageSourcePropType | undefined; hasFailed: boolean } {
  const token = useSessionStore((state) => state.token);
  const uri = getPhotoUri(photo, size);
  const isPrivate = !isLocalPhoto(photo) && photo.isPrivate;
  const privateSource = useQuery({
    queryKey: ['privateImage', uri],
    queryFn:
      isPrivate && token ? () => getPlatform().privateImages.loadSource(uri, token) : skipToken,
    staleTime: Infinity,
  });

  return {
    source: isPrivate ? privateSource.data : { uri },
    hasFailed: privateSource.isLoadingError,
  };
}

import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { useIsOnline } from '../offline/useIsOnline';
import type { Photo } from './photo';
import { type PhotoSize, usePhotoSource } from './usePhotoSource';

interface PhotoImageProps {
  photo: Photo;
  size?: PhotoSize;
  resizeMode?: 'cover' | 'contain';
  /** Shows nothing in place of the failure icon, for a layer above another image. */
  isFailureHidden?: boolean;
}

/** Fills its parent with a local, public or private photo. The parent carries the label. */
export function PhotoImage({
  photo,
  size = 'thumbnail',
  resizeMode = 'cover',
  isFailureHidden = false,
}: PhotoImageProps) {
  const { source, hasFailed } = usePhotoSource(photo, size);
  // The load is attempted again in a recycled row and after a change of the network state.
  const attemptKey = `${photo.id}/${String(useIsOnline())}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  if (hasFailed || failedAttemptKey === attemptKey) {
    return isFailureHidden ? null : (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image-outline" size={28} color="textTertiary" />
      </View>
    );
  }
  return source ? (
    <Image
      key={photo.id}
      aria-hidden
      source={source}
      resizeMode={resizeMode}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

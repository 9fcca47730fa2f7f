import clsx from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isLocalPhoto, type Photo } from './photo';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import { UploadOverlay } from './UploadOverlay';

interface GridLayout {
  aspectRatio: number;
  /** Whether the groups are columns side by side, or else stacked rows. */
  hasColumns: boolean;
  groups: { flex: number; indexes: number[] }[];
}

const minAspectRatio = 4 / 5;
const maxAspectRatio = 2;

function getLayout(photos: readonly Photo[], firstPhoto: Photo): GridLayout {
  const indexes = photos.map((_, index) => index);
  const splitAt = (index: number, firstFlex: number) => [
    { flex: firstFlex, indexes: indexes.slice(0, index) },
    { flex: 1, indexes: indexes.slice(index) },
  ];

  switch (photos.length) {
    case 1: {
      const storedRatio = firstPhoto.width / firstPhoto.height;
      const aspectRatio = Math.min(Math.max(storedRatio, minAspectRatio), maxAspectRatio);
      return { aspectRatio, hasColumns: true, groups: [{ flex: 1, indexes }] };
    }
    case 2:
      return { aspectRatio: 3 / 2, hasColumns: true, groups: splitAt(1, 1) };
    case 3:
      return { aspectRatio: 3 / 2, hasColumns: true, groups: splitAt(1, 2) };
    case 4:
      return { aspectRatio: 4 / 3, hasColumns: false, groups: splitAt(2, 1) };
    case 5:
      return { aspectRatio: 6 / 5, hasColumns: false, groups: splitAt(2, 1.5) };
    default:
      return { aspectRatio: 3 / 2, hasColumns: false, groups: splitAt(3, 1) };
  }
}

interface PhotoGridProps {
  /** 1 to 6 photos. The grid takes its parent's width, and its height is known before loading. */
  photos: readonly Photo[];
  /** Replaces the default action, which opens the viewer. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** For the local photos of a queued write, which then show their upload state. */
  onRetryUpload?: () => void;
}

export function PhotoGrid({ photos, onPress, onLongPress, onRetryUpload }: PhotoGridProps) {
  const { t } = useTranslation('media');
  const [viewedPhotoId, setViewedPhotoId] = useState<string>();
  const viewedIndex = photos.findIndex((photo) => photo.id === viewedPhotoId);
  if (!photos[0]) {
    return null;
  }
  const { aspectRatio, hasColumns, groups } = getLayout(photos, photos[0]);

  const tiles = photos.map((photo, index) => (
    <View key={photo.id} className="flex-1 bg-elevatedBackground">
      <Pressable
        role="button"
        aria-label={t('photo', { number: index + 1, total: photos.length })}
        onPress={onPress ?? (() => setViewedPhotoId(photo.id))}
        onLongPress={onLongPress}
        className="flex-1 active:opacity-80"
      >
        <PhotoImage photo={photo} />
      </Pressable>
      {onRetryUpload && isLocalPhoto(photo) && (
        <UploadOverlay photoId={photo.id} onRetry={onRetryUpload} />
      )}
    </View>
  ));

  return (
    <View className="w-full overflow-hidden rounded-card" style={{ aspectRatio }}>
      <View className={clsx('flex-1 gap-[3px]', hasColumns && 'flex-row')}>
        {groups.map(({ flex, indexes }) => (
          <View
            key={indexes[0]}
            className={clsx('gap-[3px]', !hasColumns && 'flex-row')}
            style={{ flex }}
          >
            {indexes.map((index) => tiles[index])}
          </View>
        ))}
      </View>
      {viewedIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedPhotoId(undefined)}
        />
      )}
    </View>
  );
}

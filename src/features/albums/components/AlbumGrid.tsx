import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { QueryList } from '../../../shared/components/lists/QueryList';
import type { QueryState } from '../../../shared/components/states/QueryFallback';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';
import { PhotoImage } from '../../../shared/media/PhotoImage';
import { type PhotoAction, PhotoViewer } from '../../../shared/media/PhotoViewer';
import { layout } from '../../../shared/theme/tokens';
import type { AlbumUpload } from '../services/albumWrites';
import { AlbumUploadTile } from './AlbumUploadTile';

type Tile = Schema<'Image'> | AlbumUpload;

interface AlbumGridProps {
  query: QueryState;
  photos: Schema<'Image'>[];
  uploads: AlbumUpload[];
  photoActions: PhotoAction<Schema<'Image'>>[];
  hasFloatingButton: boolean;
  empty: ReactNode;
}

const columnCount = 3;
const tileMargin = 3;

export function AlbumGridSkeleton() {
  return (
    <SkeletonGroup count={4}>
      <View className="-mb-1.5 flex-row gap-1.5">
        {Array.from({ length: columnCount }, (_, index) => (
          <Skeleton key={index} className="aspect-square flex-1 rounded-row" />
        ))}
      </View>
    </SkeletonGroup>
  );
}

/** An album's photos, then its uploads. A tap on a photo opens the viewer. */
export function AlbumGrid({ photos, uploads, photoActions, ...listProps }: AlbumGridProps) {
  const { t } = useTranslation('media');
  const [viewedPhotoId, setViewedPhotoId] = useState<string>();
  const viewedIndex = photos.findIndex(({ id }) => id === viewedPhotoId);

  function renderTile({ item, index }: { item: Tile; index: number }) {
    return (
      <View
        className="aspect-square overflow-hidden rounded-row bg-cardBackground"
        style={{ margin: tileMargin }}
      >
        {'payload' in item ? (
          <AlbumUploadTile upload={item} />
        ) : (
          <Pressable
            role="button"
            aria-label={t('photo', { number: index + 1, total: photos.length })}
            onPress={() => setViewedPhotoId(item.id)}
            className="flex-1 active:opacity-80"
          >
            <PhotoImage photo={item} />
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <>
      <QueryList<Tile>
        items={[...photos, ...uploads]}
        keyExtractor={({ id }) => id}
        renderItem={renderTile}
        numColumns={columnCount}
        gap={0}
        gutter={layout.gutter - tileMargin}
        skeleton={<AlbumGridSkeleton />}
        {...listProps}
      />
      {viewedIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          actions={photoActions}
          onClose={() => setViewedPhotoId(undefined)}
        />
      )}
    </>
  );
}

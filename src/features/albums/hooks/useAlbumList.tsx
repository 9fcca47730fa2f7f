import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { useAccountId } from '../../../shared/session/sessionStore';
import { AlbumTile, AlbumTilesSkeleton, NewAlbumTile } from '../components/AlbumTile';
import { AlbumTitleSheet } from '../components/AlbumTitleSheet';
import { addCachedAlbum, albumKeys } from '../services/albumCache';
import { createAlbum, listAlbums } from '../services/albumsApi';

type Tile = Schema<'AlbumSummary'> | 'new';
type TileRow = [Tile, Tile | undefined];

/** The profile's list has one column for all of its tabs, so each row holds two tiles. */
function groupIntoRows(tiles: Tile[]): TileRow[] {
  return tiles.flatMap((tile, index): TileRow[] =>
    index % 2 === 0 ? [[tile, tiles[index + 1]]] : [],
  );
}

/** The `PagedList` props of a profile's Albums tab. */
export function useAlbumList(userId: string, isEnabled: boolean) {
  const { t } = useTranslation('albums');
  const navigation = useNavigation();
  const isOwn = useAccountId() === userId;
  const query = usePagedQuery({
    queryKey: [...albumKeys.lists, userId],
    fetchPage: (cursor, signal) => listAlbums(userId, cursor, signal),
    enabled: isEnabled,
  });
  const albums = query.data ?? [];
  const hasNewTile = isOwn && albums.length > 0 && !query.hasNextPage;

  function showCreationSheet() {
    const albumId = createId();
    showSheet(
      <AlbumTitleSheet
        heading={t('create')}
        submitLabel={t('createSubmit')}
        onSubmit={async (title) => {
          addCachedAlbum(await createAlbum(albumId, title));
          navigation.navigate('Album', { albumId });
        }}
      />,
    );
  }

  return {
    query,
    items: groupIntoRows(hasNewTile ? [...albums, 'new'] : albums),
    renderItem: ({ item }: { item: TileRow }) => (
      <View className="flex-row gap-3">
        {item.map((tile, index) => (
          <View key={index} className="flex-1">
            {tile === 'new' ? (
              <NewAlbumTile onPress={showCreationSheet} />
            ) : (
              tile && <AlbumTile album={tile} />
            )}
          </View>
        ))}
      </View>
    ),
    keyExtractor: ([tile]: TileRow) => (tile === 'new' ? tile : tile.id),
    getItemType: () => 'albumRow',
    gap: 16,
    skeleton: <AlbumTilesSkeleton />,
    empty: (
      <EmptyState
        isCompact
        icon="images-outline"
        title={t('list.emptyTitle')}
        message={t(isOwn ? 'list.ownEmptyMessage' : 'list.emptyMessage')}
        action={isOwn ? { label: t('create'), onPress: showCreationSheet } : undefined}
      />
    ),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Icon } from '../../../shared/components/Icon';
import { PressableScale } from '../../../shared/components/PressableScale';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import { PhotoImage } from '../../../shared/media/PhotoImage';

const coverClassName = 'aspect-[4/3] items-center justify-center overflow-hidden rounded-card';

export function AlbumTile({ album }: { album: Schema<'AlbumSummary'> }) {
  const { t } = useTranslation('albums');
  const navigation = useNavigation();
  const photoCount = t('photoCount', { count: album.photoCount });

  return (
    <PressableScale
      aria-label={`${album.title}, ${photoCount}`}
      onPress={() => navigation.navigate('Album', { albumId: album.id })}
    >
      <View className={`${coverClassName} bg-cardBackground`}>
        {album.cover ? (
          <PhotoImage photo={album.cover} />
        ) : (
          <Icon name="images-outline" size={30} color="textTertiary" />
        )}
      </View>
      <Text variant="label" numberOfLines={1} className="mt-2">
        {album.title}
      </Text>
      <Text variant="meta">{photoCount}</Text>
    </PressableScale>
  );
}

export function NewAlbumTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('albums');
  return (
    <PressableScale
      aria-label={t('create')}
      onPress={onPress}
      className={`${coverClassName} gap-1 border-[1.5px] border-dashed border-primary/30`}
    >
      <Icon name="add" size={28} color="primary" />
      <Text variant="label" color="primary">
        {t('create')}
      </Text>
    </PressableScale>
  );
}

export function AlbumTilesSkeleton() {
  return (
    <SkeletonGroup count={2} className="flex-row">
      <View className="flex-1 gap-2.5">
        <Skeleton className={coverClassName} />
        <Skeleton className="h-3 w-3/5 rounded-full" />
      </View>
    </SkeletonGroup>
  );
}

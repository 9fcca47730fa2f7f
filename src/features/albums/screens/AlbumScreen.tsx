import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import type { Schema } from '../../../shared/api/schema';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { Notice } from '../../../shared/components/Notice';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { type QueryState } from '../../../shared/components/states/QueryFallback';
import { QueryFallbackScreen } from '../../../shared/components/states/QueryFallbackScreen';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import type { PhotoAction } from '../../../shared/media/PhotoViewer';
import { useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useAccountId } from '../../../shared/session/sessionStore';
import { showReportSheet } from '../../safety/components/showReportSheet';
import { AlbumGrid, AlbumGridSkeleton } from '../components/AlbumGrid';
import { FailedUploadsNotice } from '../components/FailedUploadsNotice';
import { useAlbum } from '../hooks/useAlbum';
import { useAlbumActions } from '../hooks/useAlbumActions';
import { useAlbumUploads } from '../hooks/useAlbumUploads';
import type { Album } from '../services/albumsApi';

function LoadedAlbum({ album, query }: { album: Album; query: QueryState }) {
  const { t } = useTranslation('albums');
  const isOwn = useAccountId() === album.owner.id;
  const uploads = useAlbumUploads(album);
  const isPreparingPhotos = useIsPreparingPhotos();
  const { addPhotos, confirmPhotoDeletion, showAlbumMenu } = useAlbumActions(album);
  const addAction = { label: t('addPhotos'), onPress: addPhotos };
  const hasFloatingButton = isOwn && !isPreparingPhotos && album.photos.length + uploads.length > 0;
  const photoCount = t('photoCount', { count: album.photos.length });
  const photoAction: PhotoAction<Schema<'Image'>> = isOwn
    ? {
        label: t('photo.delete'),
        icon: 'trash-outline',
        onPress: ({ id }) => confirmPhotoDeletion(id),
      }
    : {
        label: t('photo.report'),
        icon: 'flag-outline',
        onPress: ({ id }) => showReportSheet({ type: 'albumPhoto', id }),
      };

  return (
    <Screen
      header={
        <DetailHeader
          title={album.title}
          subtitle={
            isOwn ? photoCount : t('subtitle', { name: album.owner.displayName, photoCount })
          }
          actions={
            isOwn ? (
              <IconButton icon="ellipsis-horizontal" label={t('options')} onPress={showAlbumMenu} />
            ) : (
              <UserProfileLink user={album.owner}>
                <Avatar user={album.owner} size={44} />
              </UserProfileLink>
            )
          }
        />
      }
    >
      {isPreparingPhotos && (
        <Notice
          icon="images-outline"
          color="primary"
          message={t('uploads.preparing')}
          className="mx-gutter mb-3"
        />
      )}
      <FailedUploadsNotice uploads={uploads} />
      <AlbumGrid
        query={query}
        photos={album.photos}
        uploads={uploads}
        photoActions={[photoAction]}
        hasFloatingButton={hasFloatingButton}
        empty={
          <EmptyState
            icon="images-outline"
            title={t('empty.title')}
            message={isOwn ? t('empty.ownMessage', fieldLimits.albumPhotos) : t('empty.message')}
            action={isOwn ? { ...addAction, isBusy: isPreparingPhotos } : undefined}
          />
        }
      />
      {hasFloatingButton && <FloatingButton {...addAction} />}
    </Screen>
  );
}

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const { t } = useTranslation('albums');
  const query = useAlbum(route.params.albumId);

  if (query.data) {
    return <LoadedAlbum album={query.data} query={query} />;
  }
  return (
    <QueryFallbackScreen
      title={t('title')}
      query={query}
      skeleton={<AlbumGridSkeleton />}
      unavailable={<UnavailableState title={t('unavailableTitle')} />}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { PhotoImage } from '../../../shared/media/PhotoImage';
import { UploadOverlay } from '../../../shared/media/UploadOverlay';
import { type AlbumUpload, discardAlbumUploads, retryAlbumUploads } from '../store/albumUploads';

/** Fills its parent with a photo that is being added, or that could not be. */
export function AlbumUploadTile({ upload }: { upload: AlbumUpload }) {
  const { t } = useTranslation(['albums', 'common']);
  const retryUpload = () => retryAlbumUploads([upload]);

  function showFailureMenu() {
    showMenu({
      title: t('uploads.failed'),
      subtitle: upload.failureReason,
      items: [
        { label: t('common:actions.retry'), icon: 'refresh', onPress: retryUpload },
        {
          label: t('common:actions.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => discardAlbumUploads([upload]),
        },
      ],
    });
  }

  return (
    <>
      <PhotoImage photo={upload.photo} />
      {upload.failureReason ? (
        <Pressable
          role="button"
          aria-label={t('uploads.failed')}
          onPress={showFailureMenu}
          className="flex-1 items-center justify-center bg-backdrop active:opacity-80"
        >
          <Icon name="alert-circle" size={30} color="destructive" />
        </Pressable>
      ) : (
        <>
          <View
            accessible
            role="img"
            aria-label={t('uploads.waiting')}
            className="flex-1 bg-black/40"
          />
          <UploadOverlay photoId={upload.photo.id} onRetry={retryUpload} />
        </>
      )}
    </>
  );
}

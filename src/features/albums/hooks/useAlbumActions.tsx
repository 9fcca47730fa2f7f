import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { pickPhotos } from '../../../shared/media/pickPhotos';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { AlbumTitleSheet } from '../components/AlbumTitleSheet';
import { type Album, deleteAlbum, deleteAlbumPhoto, renameAlbum } from '../services/albumsApi';
import { discardAlbumUploads, startAlbumUploads, useAlbumUploads } from '../store/albumUploads';

/** What the owner of an album can do with it. */
export function useAlbumActions(album: Album) {
  const { t } = useTranslation(['albums', 'common']);
  const closeScreen = useCloseScreen();
  const uploads = useAlbumUploads(album.id);
  const deletion = { confirmLabel: t('common:actions.delete'), isDestructive: true };

  async function addPhotos() {
    const freeCount = fieldLimits.albumPhotos.max - album.photos.length - uploads.length;
    if (freeCount > 0) {
      startAlbumUploads(album.id, await pickPhotos(freeCount));
    } else {
      showToast(t('errors.albumFull'), { tone: 'info' });
    }
  }

  async function confirmPhotoDeletion(photoId: string) {
    if (await confirmAction({ title: t('photo.deleteTitle'), ...deletion })) {
      await deleteAlbumPhoto(album.id, photoId);
      showToast(t('photo.deleted'));
    }
  }

  async function confirmAlbumDeletion() {
    if (
      await confirmAction({ title: t('deleteTitle'), message: t('deleteMessage'), ...deletion })
    ) {
      await deleteAlbum(album.id);
      discardAlbumUploads(uploads);
      showToast(t('deleted'));
      closeScreen();
    }
  }

  function showRenameSheet() {
    showSheet(
      <AlbumTitleSheet
        heading={t('rename')}
        submitLabel={t('common:actions.save')}
        initialTitle={album.title}
        onSubmit={(title) => renameAlbum(album.id, title)}
      />,
    );
  }

  function showAlbumMenu() {
    showMenu({
      items: [
        { label: t('rename'), icon: 'pencil-outline', onPress: showRenameSheet },
        {
          label: t('delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void confirmAlbumDeletion().catch(showErrorToast),
        },
      ],
    });
  }

  return {
    addPhotos: () => void addPhotos(),
    deletePhoto: (photoId: string) => void confirmPhotoDeletion(photoId).catch(showErrorToast),
    showAlbumMenu,
  };
}

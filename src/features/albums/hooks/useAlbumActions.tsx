import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { confirmDeletion } from '../../../shared/components/sheet/confirmDeletion';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { showToast } from '../../../shared/components/toast/toastStore';
import { pickPhotos } from '../../../shared/media/pickPhotos';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { AlbumTitleSheet } from '../components/AlbumTitleSheet';
import { removeCachedAlbum, removeCachedPhoto, renameCachedAlbum } from '../services/albumCache';
import { type Album, deleteAlbum, deleteAlbumPhoto, renameAlbum } from '../services/albumsApi';
import { discardAlbumUploads, enqueueAlbumUploads } from '../services/albumWrites';
import { useAlbumUploads } from './useAlbumUploads';

/** What the owner of an album can do with it. */
export function useAlbumActions(album: Album) {
  const { t } = useTranslation(['albums', 'common']);
  const closeScreen = useCloseScreen();
  const uploads = useAlbumUploads(album);

  async function addPhotos() {
    const freeCount = fieldLimits.albumPhotos.max - album.photos.length - uploads.length;
    if (freeCount > 0) {
      enqueueAlbumUploads(album.id, await pickPhotos(freeCount));
    } else {
      showToast(t('errors.albumFull'), { tone: 'info' });
    }
  }

  function confirmPhotoDeletion(photoId: string) {
    confirmDeletion({ title: t('photo.deleteTitle') }, async () => {
      await deleteAlbumPhoto(album.id, photoId);
      removeCachedPhoto(album.id, photoId);
      showToast(t('photo.deleted'));
    });
  }

  function confirmAlbumDeletion() {
    confirmDeletion({ title: t('deleteTitle'), message: t('deleteMessage') }, async () => {
      await deleteAlbum(album.id);
      removeCachedAlbum(album.id);
      discardAlbumUploads(album.id);
      showToast(t('deleted'));
      closeScreen();
    });
  }

  function showRenameSheet() {
    showSheet(
      <AlbumTitleSheet
        heading={t('rename')}
        submitLabel={t('common:actions.save')}
        initialTitle={album.title}
        onSubmit={async (title) => {
          await renameAlbum(album.id, title);
          renameCachedAlbum(album.id, title);
        }}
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
          onPress: confirmAlbumDeletion,
        },
      ],
    });
  }

  return { addPhotos: () => void addPhotos(), confirmPhotoDeletion, showAlbumMenu };
}

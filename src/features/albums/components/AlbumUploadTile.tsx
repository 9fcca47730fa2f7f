import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { PhotoImage } from '../../../shared/media/PhotoImage';
import { UploadOverlay } from '../../../shared/media/UploadOverlay';
import { useUpload } from '../../../shared/media/uploads';
import { discardWrite, retryWrite } from '../../../shared/offline/writeQueue';
import type { AlbumUpload } from '../services/albumWrites';

const statusIcons = {
  pending: { name: 'time-outline', color: 'textPrimary' },
  delayed: { name: 'time-outline', color: 'warning' },
  rejected: { name: 'alert-circle', color: 'destructive' },
} as const;

/** Fills its parent with a queued photo. A tap shows the reason of a failure, and the actions. */
export function AlbumUploadTile({ upload }: { upload: AlbumUpload }) {
  const { t } = useTranslation(['albums', 'common']);
  const { id, status, reason, payload } = upload;
  const isUploading = useUpload(payload.photo.id)?.status === 'uploading';
  const title = t(`uploads.${status}`);
  const retryUpload = () => retryWrite(id);

  function showUploadMenu() {
    showMenu({
      title,
      subtitle: reason,
      items: [
        status !== 'pending' && {
          label: t('common:actions.retry'),
          icon: 'refresh',
          onPress: retryUpload,
        },
        {
          label: t('common:actions.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => discardWrite(id),
        },
      ],
    });
  }

  return (
    <>
      <PhotoImage photo={payload.photo} />
      {isUploading ? (
        <UploadOverlay photoId={payload.photo.id} onRetry={retryUpload} />
      ) : (
        <Pressable
          role="button"
          aria-label={title}
          onPress={showUploadMenu}
          className="flex-1 items-center justify-center bg-backdrop active:opacity-80"
        >
          <Icon {...statusIcons[status]} size={28} />
        </Pressable>
      )}
    </>
  );
}

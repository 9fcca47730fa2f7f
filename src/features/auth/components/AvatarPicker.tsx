import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Avatar, type AvatarUser } from '../../../shared/components/users/Avatar';
import { deleteLocalPhotos, type LocalPhoto } from '../../../shared/media/photo';
import { PhotoImage } from '../../../shared/media/PhotoImage';
import { pickPhotos } from '../../../shared/media/pickPhotos';
import { UploadOverlay } from '../../../shared/media/UploadOverlay';

interface AvatarPickerProps {
  /** Shown while there is no `photo`. */
  user: AvatarUser;
  photo: LocalPhoto | undefined;
  /** Receives nothing when the user removes the photo. */
  onChange: (photo: LocalPhoto | undefined) => void;
  onRetryUpload: () => void;
}

export function AvatarPicker({ user, photo, onChange, onRetryUpload }: AvatarPickerProps) {
  const { t } = useTranslation('auth');
  const hasPhoto = photo !== undefined || user.avatarUrl !== undefined;

  function replacePhoto(newPhoto: LocalPhoto | undefined) {
    onChange(newPhoto);
    deleteLocalPhotos(photo ? [photo] : []);
  }

  async function pickPhoto() {
    const [newPhoto] = await pickPhotos(1);
    if (newPhoto) {
      replacePhoto(newPhoto);
    }
  }

  return (
    <View className="-mb-3 items-center gap-1">
      <View>
        <Avatar user={user} size={104} />
        {photo && (
          <View className="absolute inset-0 overflow-hidden rounded-full bg-elevatedBackground">
            <PhotoImage photo={photo} />
            <UploadOverlay photoId={photo.id} onRetry={onRetryUpload} />
          </View>
        )}
        <View className="absolute -bottom-2 -right-6 rounded-full bg-background p-[3px]">
          <IconButton
            variant="primary"
            icon="camera"
            iconSize={20}
            label={hasPhoto ? t('avatar.change') : t('avatar.add')}
            onPress={() => void pickPhoto()}
          />
        </View>
      </View>
      <View className="min-h-10 justify-center">
        {hasPhoto ? (
          <Button
            variant="text"
            size="small"
            label={t('avatar.remove')}
            onPress={() => replacePhoto(undefined)}
          />
        ) : (
          <Text variant="meta">{t('avatar.hint')}</Text>
        )}
      </View>
    </View>
  );
}

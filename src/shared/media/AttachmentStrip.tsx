import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { Text } from '../components/Text';
import { colors } from '../theme/tokens';
import { deleteLocalPhotos, type LocalPhoto, type Photo } from './photo';
import { PhotoImage } from './PhotoImage';
import { usePhotoPicker } from './usePhotoPicker';

interface AttachmentStripProps<Item extends Photo> {
  /** Local photos, and when editing also the images that are attached already. */
  photos: readonly Item[];
  maxCount: number;
  onChange: (photos: (Item | LocalPhoto)[]) => void;
}

const tileClassName = 'aspect-square overflow-hidden rounded-card bg-cardBackground';
/** Four tiles fill a row, so that no remove button is off the screen. */
const cellClassName = 'w-1/4 p-1';

/** The photos of a composer, each with a remove button, and a tile that adds more. */
export function AttachmentStrip<Item extends Photo>({
  photos,
  maxCount,
  onChange,
}: AttachmentStripProps<Item>) {
  const { t } = useTranslation('media');
  const { isPicking, openPicker } = usePhotoPicker(maxCount - photos.length, (pickedPhotos) =>
    onChange([...photos, ...pickedPhotos]),
  );

  function removePhoto(photo: Item) {
    onChange(photos.filter(({ id }) => id !== photo.id));
    deleteLocalPhotos([photo]);
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={photo.id} className={cellClassName}>
          <View className={tileClassName}>
            <PhotoImage photo={photo} />
            <Pressable
              role="button"
              aria-label={t('removePhoto', { number: index + 1 })}
              disabled={isPicking}
              onPress={() => removePhoto(photo)}
              className="h-11 w-11 items-end self-end p-1.5 active:opacity-70"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full bg-backdrop">
                <Icon name="close" size={16} />
              </View>
            </Pressable>
          </View>
        </View>
      ))}
      {photos.length < maxCount && (
        <View className={cellClassName}>
          <PressableScale
            aria-label={t('addPhotos')}
            disabled={isPicking}
            onPress={openPicker}
            className={`${tileClassName} items-center justify-center gap-1`}
          >
            {isPicking ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon name="images-outline" size={26} color="primary" />
            )}
            <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
              {photos.length === 0
                ? t('add')
                : t('attachedCount', { count: photos.length, maxCount })}
            </Text>
          </PressableScale>
        </View>
      )}
    </View>
  );
}

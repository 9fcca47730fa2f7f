import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import type { LocalPhoto } from '../../../shared/media/photo';
import { usePhotoPicker } from '../../../shared/media/usePhotoPicker';
import { colors } from '../../../shared/theme/tokens';

/** The placeholder for the photos of a new post until the first is picked. */
export function PhotoPickerCard({ onPick }: { onPick: (photos: LocalPhoto[]) => void }) {
  const { t } = useTranslation('feed');
  const { max } = fieldLimits.feedPhotos;
  const { isPicking, openPicker } = usePhotoPicker(max, onPick);

  return (
    <Pressable
      role="button"
      aria-label={t('composer.pickTitle')}
      disabled={isPicking}
      onPress={openPicker}
      className="min-h-56 items-center justify-center gap-1 rounded-card border-[1.5px] border-dashed border-primary/30 bg-cardBackground p-5 active:bg-elevatedBackground"
    >
      <View className="mb-2 h-16 justify-center">
        {isPicking ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <IconTile icon="images-outline" size={64} />
        )}
      </View>
      <Text variant="rowTitleLarge">{t('composer.pickTitle')}</Text>
      <Text variant="meta" className="text-center">
        {t('composer.pickMessage', { max })}
      </Text>
    </Pressable>
  );
}

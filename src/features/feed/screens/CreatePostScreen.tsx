import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { Button } from '../../../shared/components/Button';
import { createTextSchema } from '../../../shared/components/forms/createTextSchema';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { TextField } from '../../../shared/components/forms/TextField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { AttachmentStrip } from '../../../shared/media/AttachmentStrip';
import { PhotoGrid } from '../../../shared/media/PhotoGrid';
import { useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import type { ScreenProps } from '../../../shared/navigation/types';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import { PhotoPickerCard } from '../components/PhotoPickerCard';
import { usePostDraft } from '../hooks/useFeedDrafts';
import { photoPostWrite } from '../services/feedWrites';

const { feedCaption, feedPhotos } = fieldLimits;

export function CreatePostScreen({ navigation }: ScreenProps<'CreatePost'>) {
  const { t } = useTranslation(['feed', 'common']);
  const { draft, updateDraft, clearDraft } = usePostDraft();
  const isPreparingPhotos = useIsPreparingPhotos();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const result = z
    .object({
      caption: createTextSchema(feedCaption),
      photos: z
        .array(z.unknown())
        .min(feedPhotos.min, t('composer.photoRequired'))
        .max(feedPhotos.max, t('composer.tooManyPhotos', feedPhotos)),
    })
    .safeParse(draft);
  const errors = wasSubmitted && result.error ? z.flattenError(result.error).fieldErrors : {};

  function submitPost() {
    setWasSubmitted(!result.success);
    if (result.success) {
      enqueueWrite(photoPostWrite, { caption: result.data.caption }, draft.photos);
      clearDraft();
      navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
    }
  }

  return (
    <FormScreen
      header={
        <DetailHeader
          title={t('post.create')}
          backIcon="close"
          backLabel={t('common:actions.close')}
        />
      }
      footer={
        <Button label={t('composer.submit')} isBusy={isPreparingPhotos} onPress={submitPost} />
      }
    >
      <View className="gap-2.5">
        {draft.photos.length === 0 ? (
          <PhotoPickerCard onPick={(photos) => updateDraft({ photos })} />
        ) : (
          <>
            <PhotoGrid photos={draft.photos} />
            <AttachmentStrip
              photos={draft.photos}
              maxCount={feedPhotos.max}
              onChange={(photos) => updateDraft({ photos })}
            />
          </>
        )}
        <ErrorText message={errors.photos?.[0]} />
      </View>
      <TextField
        multiline
        label={t('composer.caption')}
        placeholder={t('composer.captionPlaceholder')}
        hint={t('composer.audience')}
        value={draft.caption}
        onChangeText={(caption) => updateDraft({ caption })}
        maxLength={feedCaption.max}
        error={errors.caption?.[0]}
      />
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { createTextSchema } from '../../../shared/components/forms/createTextSchema';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { FormTextField } from '../../../shared/components/forms/FormTextField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { showToast } from '../../../shared/components/toast/toastStore';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useAccount } from '../../../shared/session/sessionStore';
import { AvatarPicker } from '../../auth/components/AvatarPicker';
import { useAvatarChange } from '../hooks/useAvatarChange';
import { useProfileUpdate } from '../hooks/useProfileUpdate';

const profileSchema = z.object({
  displayName: createTextSchema(fieldLimits.displayName),
  mood: createTextSchema(fieldLimits.mood),
  about: createTextSchema(fieldLimits.about),
});

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation('profile');
  const account = useAccount();
  const update = useProfileUpdate();
  const { photo, isRemoved, setPhoto } = useAvatarChange(account.avatarUrl);
  const isPreparingPhotos = useIsPreparingPhotos();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: account.displayName, mood: account.mood, about: account.about },
    mode: 'onTouched',
  });
  const hasChanges = formState.isDirty || photo !== undefined || isRemoved;
  useDiscardConfirmation(hasChanges && !update.isSuccess);

  // Leaving must wait for the render that ends the discard confirmation.
  useEffect(() => {
    if (update.isSuccess) {
      showToast(t('edit.saved'));
      navigation.goBack();
    }
  }, [update.isSuccess, navigation, t]);

  function submit() {
    void handleSubmit((text) => update.mutate({ ...text, photo, removeAvatar: isRemoved }))();
  }

  return (
    <FormScreen
      header={<DetailHeader title={t('edit.title')} />}
      footer={
        <>
          <ErrorText message={update.error ? getErrorMessage(update.error) : undefined} />
          <Button
            label={t('edit.submit')}
            isBusy={update.isPending || isPreparingPhotos}
            isDisabled={!hasChanges}
            onPress={submit}
          />
        </>
      }
    >
      <AvatarPicker
        user={isRemoved ? { ...account, avatarUrl: undefined } : account}
        photo={photo}
        onChange={setPhoto}
        onRetryUpload={submit}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('edit.displayName')}
        hint={t('edit.displayNameHint', { username: account.username })}
        maxLength={fieldLimits.displayName.max}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('mood')}
      />
      <FormTextField
        control={control}
        name="mood"
        label={t('edit.mood')}
        placeholder={t('edit.moodPlaceholder')}
        maxLength={fieldLimits.mood.max}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('about')}
      />
      <FormTextField
        multiline
        control={control}
        name="about"
        label={t('edit.about')}
        placeholder={t('edit.aboutPlaceholder')}
        maxLength={fieldLimits.about.max}
        minHeight={150}
      />
    </FormScreen>
  );
}

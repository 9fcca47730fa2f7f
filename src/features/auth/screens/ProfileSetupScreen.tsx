import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { hasErrorCode } from '../../../shared/api/apiError';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { createTextSchema } from '../../../shared/components/forms/createTextSchema';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { FormTextField } from '../../../shared/components/forms/FormTextField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { Text } from '../../../shared/components/Text';
import type { LocalPhoto } from '../../../shared/media/photo';
import { useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import { useAccountId } from '../../../shared/session/sessionStore';
import { AvatarPicker } from '../components/AvatarPicker';
import { UsernameField } from '../components/UsernameField';
import { useProfileSetup } from '../hooks/useProfileSetup';
import { useSignOut } from '../hooks/useSignOut';
import { usernameSchema } from '../username';

const profileSchema = z.object({
  displayName: createTextSchema(fieldLimits.displayName),
  username: usernameSchema,
});

export function ProfileSetupScreen() {
  const { t } = useTranslation('auth');
  const accountId = useAccountId();
  const signOut = useSignOut();
  const profileSetup = useProfileSetup();
  const isPreparingPhoto = useIsPreparingPhotos();
  const [photo, setPhoto] = useState<LocalPhoto>();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '', username: '' },
    mode: 'onTouched',
  });
  const displayName = useWatch({ control, name: 'displayName' });

  function showError(error: unknown) {
    const field = hasErrorCode(error, 'usernameTaken', 'usernameInvalid') ? 'username' : 'root';
    setError(field, { message: getErrorMessage(error) });
  }

  function submit() {
    void handleSubmit((names) =>
      profileSetup.mutate({ ...names, photo }, { onError: showError }),
    )();
  }

  return (
    <FormScreen
      header={<DetailHeader backLabel={t('signOut.confirm')} onBack={signOut} />}
      footer={
        <>
          <ErrorText message={formState.errors.root?.message} />
          <Button
            label={t('setup.submit')}
            isBusy={profileSetup.isPending || isPreparingPhoto}
            onPress={submit}
          />
        </>
      }
    >
      <View className="gap-2.5">
        <Text role="heading" variant="titleLarge">
          {t('setup.title')}
        </Text>
        <Text color="textSecondary">{t('setup.introduction')}</Text>
      </View>
      <AvatarPicker
        user={{ id: accountId, displayName }}
        photo={photo}
        onChange={setPhoto}
        onRetryUpload={submit}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('setup.displayName')}
        placeholder={t('setup.displayNamePlaceholder')}
        maxLength={fieldLimits.displayName.max}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('username')}
      />
      <UsernameField control={control} onSubmit={submit} />
    </FormScreen>
  );
}

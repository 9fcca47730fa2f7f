import { useEffect } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { Button } from '../../../shared/components/Button';
import { DateTimeField } from '../../../shared/components/forms/DateTimeField';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { FormTextField } from '../../../shared/components/forms/FormTextField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { Notice } from '../../../shared/components/Notice';
import { showToast } from '../../../shared/components/toast/toastStore';
import { formatDayAndTime } from '../../../shared/format/time';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../../shared/navigation/types';
import { CategoryField } from '../components/create/CategoryField';
import { StartModeField } from '../components/create/StartModeField';
import { getEarliestStartTime } from '../createRoomForm';
import { useCreateRoomForm } from '../hooks/useCreateRoomForm';
import { useRoomListStore } from '../store/roomListStore';

export function CreateRoomScreen({ navigation, route }: ScreenProps<'CreateRoom'>) {
  const { t } = useTranslation('rooms');
  const { form, submit, isPending, createdRoom } = useCreateRoomForm(route.params);
  const { control, formState } = form;
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  useDiscardConfirmation(formState.dirtyFields.title === true && !createdRoom);

  // An effect, because the screen can close only after the discard confirmation is off.
  useEffect(() => {
    if (createdRoom?.scheduledAt) {
      showToast(t('create.scheduled', { time: formatDayAndTime(createdRoom.scheduledAt) }));
      useRoomListStore.setState({ state: 'scheduled', categoryId: undefined });
      navigation.goBack();
    } else if (createdRoom) {
      navigation.replace('Room', { roomId: createdRoom.id });
    }
  }, [createdRoom, navigation, t]);

  return (
    <FormScreen
      header={
        <DetailHeader
          title={t('create.header')}
          subtitle={route.params?.topicId && t('create.topicHint')}
        />
      }
      footer={
        <>
          <ErrorText message={formState.errors.root?.message} />
          <Button
            label={t(isScheduled ? 'create.submitLater' : 'create.submitNow')}
            isBusy={isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('create.title')}
        placeholder={t('create.titlePlaceholder')}
        maxLength={fieldLimits.roomTitle.max}
        returnKeyType="done"
      />
      <CategoryField control={control} />
      <StartModeField control={control} />
      {isScheduled && (
        <Controller
          control={control}
          name="startTime"
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t('create.startTime')}
              hint={t('create.startTimeHint')}
              minimumDate={getEarliestStartTime()}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Notice icon="shield-checkmark-outline" color="primary" message={t('create.privacy')} />
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api/apiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { QueryFallbackScreen } from '../../../shared/components/states/QueryFallbackScreen';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { deleteLocalPhotos } from '../../../shared/media/photo';
import { useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import type { ScreenProps } from '../../../shared/navigation/types';
import { TopicFields } from '../components/form/TopicFields';
import { TopicSkeleton } from '../components/Skeletons';
import { useTopic } from '../hooks/useForumQueries';
import { invalidateTopic } from '../services/forumCache';
import { saveTopic } from '../services/postActions';
import { createTopicSchema, type TopicValues, toTopicValues } from '../topicForm';
import type { Topic } from '../types';

function EditTopicForm({ topic }: { topic: Topic }) {
  const { t } = useTranslation(['forum', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPreparingPhotos = useIsPreparingPhotos();
  const { control, handleSubmit, getValues, setValue, formState } = useForm<TopicValues>({
    defaultValues: toTopicValues(topic),
    resolver: zodResolver(createTopicSchema(topic.poll)),
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (values: TopicValues) => saveTopic(topic.id, values),
    onError(failure) {
      // The poll was voted on or closed meanwhile. With its stored values, the rest can be saved.
      if (hasErrorCode(failure, 'pollLocked', 'pollClosed')) {
        setValue('hasPoll', true);
        setValue('poll', toTopicValues(topic).poll);
        invalidateTopic(topic.id);
      }
    },
  });

  useDiscardConfirmation(formState.isDirty && !isSuccess);
  useEffect(() => () => deleteLocalPhotos(getValues('photos')), [getValues]);
  // `goBack` closes the top screen, which after a slow request may be another one.
  useEffect(() => {
    if (isSuccess && isFocused) {
      navigation.goBack();
    }
  }, [isSuccess, isFocused, navigation]);

  return (
    <FormScreen
      header={<DetailHeader title={t('form.editTitle')} subtitle={topic.categoryName} />}
      footer={
        <>
          <ErrorText message={error ? getErrorMessage(error) : undefined} />
          <Button
            label={t('common:actions.save')}
            isBusy={isPending || isSuccess || isPreparingPhotos}
            onPress={() => void handleSubmit((values) => mutate(values))()}
          />
        </>
      }
    >
      <TopicFields control={control} storedPoll={topic.poll} />
    </FormScreen>
  );
}

export function EditTopicScreen({ route }: ScreenProps<'EditTopic'>) {
  const { t } = useTranslation('forum');
  const query = useTopic(route.params.topicId);

  if (query.data) {
    return <EditTopicForm topic={query.data} />;
  }
  return (
    <QueryFallbackScreen title={t('form.editTitle')} query={query} skeleton={<TopicSkeleton />} />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { deleteLocalPhotos, isLocalPhoto } from '../../../shared/media/photo';
import { useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import type { ScreenProps } from '../../../shared/navigation/types';
import { saveDraft, useDraft } from '../../../shared/offline/drafts';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import { TopicFields } from '../components/form/TopicFields';
import { useCategory } from '../hooks/useForumQueries';
import { getTopicDraftKey } from '../services/forumDrafts';
import { topicWrite } from '../services/forumWrites';
import { createTopicSchema, emptyTopicValues, isBlankTopic, type TopicValues } from '../topicForm';

export function NewTopicScreen({ route, navigation }: ScreenProps<'NewTopic'>) {
  const { t } = useTranslation(['forum', 'common']);
  const { categoryId } = route.params;
  const category = useCategory(categoryId);
  const draftKey = getTopicDraftKey(categoryId);
  const { draft, clearDraft } = useDraft(draftKey, emptyTopicValues);
  const { control, handleSubmit, subscribe, formState } = useForm<TopicValues>({
    defaultValues: draft,
    resolver: zodResolver(createTopicSchema()),
  });
  const isPreparingPhotos = useIsPreparingPhotos();
  const isPosted = formState.isSubmitSuccessful;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(draftKey, { ...values }),
      }),
    [subscribe, draftKey],
  );

  function postTopic(values: TopicValues) {
    enqueueWrite(topicWrite, { categoryId, values }, values.photos.filter(isLocalPhoto));
    clearDraft();
    navigation.goBack();
  }

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteLocalPhotos(draft.photos);
      clearDraft();
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      header={
        <DetailHeader
          title={t('form.newTitle')}
          subtitle={category?.name}
          actions={
            !isBlankTopic(draft) && (
              <IconButton
                icon="trash-outline"
                label={t('form.discard')}
                onPress={() => void discardDraft()}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('form.post')}
          isBusy={formState.isSubmitting || isPosted || isPreparingPhotos}
          onPress={() => void handleSubmit(postTopic)()}
        />
      }
    >
      <TopicFields control={control} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';
import { copyText } from '../../../shared/sharing/copyText';
import { useCommentDraft } from '../hooks/useFeedDrafts';

/** Offers the text of a comment that can no longer be posted. */
export function UnavailablePost({ feedItemId }: { feedItemId: string }) {
  const { t } = useTranslation('feed');
  const { text } = useCommentDraft(feedItemId).draft;
  const copyAction = {
    label: t('comments.copyDraft'),
    onPress: () => copyText(text, t('comments.copied')),
  };

  return (
    <UnavailableState
      title={t('post.unavailableTitle')}
      secondaryAction={text ? copyAction : undefined}
    />
  );
}

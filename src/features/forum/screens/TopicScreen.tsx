import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '../../../shared/components/states/QueryFallbackScreen';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useDraft } from '../../../shared/offline/drafts';
import { copyText } from '../../../shared/sharing/copyText';
import { TopicSkeleton } from '../components/Skeletons';
import { TopicThread } from '../components/topic/TopicThread';
import { useTopic } from '../hooks/useForumQueries';
import { evictTopicContent } from '../services/forumCache';
import { emptyReplyDraft, getReplyDraftKey } from '../services/forumDrafts';

/** Offers the text of a reply that can no longer be posted. */
function UnavailableTopic({ topicId }: { topicId: string }) {
  const { t } = useTranslation('forum');
  const { text } = useDraft(getReplyDraftKey(topicId), emptyReplyDraft).draft;
  const copyAction = {
    label: t('topic.copyDraft'),
    onPress: () => copyText(text, t('post.copied')),
  };
  useEffect(() => evictTopicContent(topicId), [topicId]);

  return (
    <UnavailableState
      title={t('topic.unavailableTitle')}
      secondaryAction={text ? copyAction : undefined}
    />
  );
}

export function TopicScreen({ route: { params } }: ScreenProps<'Topic'>) {
  const { t } = useTranslation('forum');
  const query = useTopic(params.topicId);

  if (query.data) {
    return <TopicThread key={params.topicId} topic={query.data} link={params} />;
  }
  return (
    <QueryFallbackScreen
      title={t('topic.title')}
      query={query}
      skeleton={<TopicSkeleton />}
      unavailable={<UnavailableTopic topicId={params.topicId} />}
    />
  );
}

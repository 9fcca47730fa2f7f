import { t } from 'i18next';
import { api } from '../../../shared/api/client';
import { queryClient } from '../../../shared/api/queryClient';
import { showToast } from '../../../shared/components/toast/toastStore';
import { isLocalPhoto } from '../../../shared/media/photo';
import { uploadPhoto } from '../../../shared/media/uploads';
import { type TopicValues, toTopicRequest } from '../topicForm';
import {
  forumKeys,
  invalidateLists,
  invalidateTopic,
  evictTopicContent,
  updateReply,
  updateReplyWindow,
  updateTopic,
} from './forumCache';

/** Refetches the loaded replies, whose quote blocks show the post that has changed. */
function refreshQuotes(topicId: string): void {
  void queryClient.invalidateQueries({ queryKey: forumKeys.replies(topicId) });
}

export async function editTopic(topicId: string, values: TopicValues): Promise<void> {
  for (const photo of values.photos.filter(isLocalPhoto)) {
    await uploadPhoto(photo);
  }
  const body = { ...toTopicRequest(values), removesPoll: !values.hasPoll };
  const topic = await api.put('/topics/{topicId}', { path: { topicId }, body });
  updateTopic(topicId, { poll: undefined, ...topic });
  refreshQuotes(topicId);
  invalidateLists();
}

export async function deleteTopic(topicId: string): Promise<void> {
  await api.delete('/topics/{topicId}', { path: { topicId } });
  evictTopicContent(topicId);
  queryClient.removeQueries({ queryKey: forumKeys.topic(topicId) });
  invalidateLists();
  showToast(t('forum:topic.deleted'));
}

export async function setTopicMuted(topicId: string, isMuted: boolean): Promise<void> {
  const options = { path: { topicId } };
  await (isMuted
    ? api.put('/topics/{topicId}/mute', options)
    : api.delete('/topics/{topicId}/mute', options));
  updateTopic(topicId, { isMuted });
  showToast(t(isMuted ? 'forum:topic.muted' : 'forum:topic.unmuted'));
}

export async function editReply(replyId: string, body: string): Promise<void> {
  const reply = await api.put('/replies/{replyId}', { path: { replyId }, body: { body } });
  updateReply(reply.topicId, replyId, reply);
  refreshQuotes(reply.topicId);
}

export async function deleteReply(topicId: string, replyId: string): Promise<void> {
  await api.delete('/replies/{replyId}', { path: { replyId } });
  updateReplyWindow(topicId, (window) => ({
    ...window,
    items: window.items.filter(({ id }) => id !== replyId),
  }));
  refreshQuotes(topicId);
  invalidateTopic(topicId);
  invalidateLists();
  showToast(t('forum:replies.deleted'));
}

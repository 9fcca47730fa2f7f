import { t } from 'i18next';
import { queryClient } from '../../../shared/api/queryClient';
import { showToast } from '../../../shared/components/toast/toastStore';
import { isLocalPhoto } from '../../../shared/media/photo';
import { uploadPhoto } from '../../../shared/media/uploads';
import { type TopicValues, toTopicRequest } from '../topicForm';
import { deleteReply, deleteTopic, editReply, editTopic, setTopicMuted } from './forumApi';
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

export async function saveTopic(topicId: string, values: TopicValues): Promise<void> {
  for (const photo of values.photos.filter(isLocalPhoto)) {
    await uploadPhoto(photo);
  }
  const body = { ...toTopicRequest(values), removesPoll: !values.hasPoll };
  const topic = await editTopic(topicId, body);
  updateTopic(topicId, { poll: undefined, ...topic });
  refreshQuotes(topicId);
  invalidateLists();
}

export async function deleteOwnTopic(topicId: string): Promise<void> {
  await deleteTopic(topicId);
  evictTopicContent(topicId);
  queryClient.removeQueries({ queryKey: forumKeys.topic(topicId) });
  invalidateLists();
  showToast(t('forum:topic.deleted'));
}

export async function changeTopicMute(topicId: string, isMuted: boolean): Promise<void> {
  await setTopicMuted(topicId, isMuted);
  updateTopic(topicId, { isMuted });
  showToast(t(isMuted ? 'forum:topic.muted' : 'forum:topic.unmuted'));
}

export async function saveReply(replyId: string, body: string): Promise<void> {
  const reply = await editReply(replyId, body);
  updateReply(reply.topicId, replyId, reply);
  refreshQuotes(reply.topicId);
}

export async function deleteOwnReply(topicId: string, replyId: string): Promise<void> {
  await deleteReply(replyId);
  updateReplyWindow(topicId, (window) => ({
    ...window,
    items: window.items.filter(({ id }) => id !== replyId),
  }));
  refreshQuotes(topicId);
  invalidateTopic(topicId);
  invalidateLists();
  showToast(t('forum:replies.deleted'));
}

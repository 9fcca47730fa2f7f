import { joinParagraphs } from '../../../shared/format/text';
import { updateDraft } from '../../../shared/offline/drafts';
import { emptyTopicValues } from '../topicForm';
import type { QuoteDraft } from '../types';
import type { ReplyPayload, TopicPayload } from './forumWrites';

export interface ReplyDraft {
  text: string;
  quote?: QuoteDraft;
  /** An edit in progress. It has its own text, so that `text` is still there afterwards. */
  edit?: { replyId: string; text: string; savedText: string };
}

export const emptyReplyDraft: ReplyDraft = { text: '' };

export const getReplyDraftKey = (topicId: string) => `reply/${topicId}`;
export const getTopicDraftKey = (categoryId: string) => `topic/${categoryId}`;

/** Returns a rejected reply to its composer, ahead of the text there. An unsaved edit stays open. */
export function restoreReplyDraft({ topicId, body, quote }: ReplyPayload): void {
  updateDraft(getReplyDraftKey(topicId), emptyReplyDraft, (draft) => ({
    text: joinParagraphs(body, draft.text),
    quote,
    edit: draft.edit?.text === draft.edit?.savedText ? undefined : draft.edit,
  }));
}

/** Returns a rejected topic to its form. A newer draft's text and photos follow its own. */
export function restoreTopicDraft({ categoryId, values }: TopicPayload): void {
  updateDraft(getTopicDraftKey(categoryId), emptyTopicValues, (draft) => ({
    ...values,
    body: joinParagraphs(values.body, draft.title, draft.body),
    photos: [...values.photos, ...draft.photos],
  }));
}

import { updateDraft } from '../../../shared/offline/drafts';
import { emptyTopicValues } from '../topicForm';
import type { QuoteDraft } from '../types';
import type { ReplyPayload, TopicPayload } from './forumWrites';

export interface ReplyDraft {
  text: string;
  quote?: QuoteDraft;
  /** An edit in progress. It has its own text, so that `text` is still there afterwards. */
  edit?: { replyId: string; text: string };
}

export const emptyReplyDraft: ReplyDraft = { text: '' };

export const getReplyDraftKey = (topicId: string) => `reply/${topicId}`;
export const getTopicDraftKey = (categoryId: string) => `topic/${categoryId}`;

function joinParagraphs(...texts: string[]): string {
  return texts.filter((text) => text.trim() !== '').join('\n\n');
}

export function updateReplyDraft(topicId: string, changes: Partial<ReplyDraft>): void {
  updateDraft(getReplyDraftKey(topicId), emptyReplyDraft, () => changes);
}

/** Returns a rejected reply to its composer, ahead of any text that is there already. */
export function restoreReplyDraft({ topicId, body, quote }: ReplyPayload): void {
  updateDraft(getReplyDraftKey(topicId), emptyReplyDraft, (draft) => ({
    text: joinParagraphs(body, draft.text),
    quote,
    edit: undefined,
  }));
}

/** Returns a rejected topic to its form. The text of a newer draft moves to the end of the body. */
export function restoreTopicDraft({ categoryId, values }: TopicPayload): void {
  updateDraft(getTopicDraftKey(categoryId), emptyTopicValues, (draft) => ({
    ...values,
    body: joinParagraphs(values.body, draft.title, draft.body),
  }));
}

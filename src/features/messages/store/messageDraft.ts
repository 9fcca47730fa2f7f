import type { Schema } from '../../../shared/api/schema';
import type { LocalPhoto } from '../../../shared/media/photo';
import { updateDraft, useDraft } from '../../../shared/offline/drafts';
import type { QueuedMessage } from '../services/sendMessageWrite';

export interface MessageEdit {
  messageId: string;
  originalText: string;
  text: string;
  hasImage: boolean;
}

interface MessageDraft {
  text: string;
  photos: LocalPhoto[];
  /** An edit of a sent message, which the composer shows in place of `text` and `photos`. */
  edit?: MessageEdit;
}

const emptyDraft: MessageDraft = { text: '', photos: [] };
const getDraftKey = (peerId: string) => `message/${peerId}`;

export function useMessageDraft(peerId: string) {
  return useDraft(getDraftKey(peerId), emptyDraft);
}

export function startMessageEdit(peerId: string, { id, text, image }: Schema<'Message'>): void {
  const edit = { messageId: id, originalText: text, text, hasImage: image !== undefined };
  updateDraft(getDraftKey(peerId), emptyDraft, () => ({ edit }));
}

/** Adds the content of a rejected message to what the user has typed since. */
export function moveToDraft({ payload, photos }: QueuedMessage): void {
  updateDraft(getDraftKey(payload.peer.id), emptyDraft, (draft) => ({
    text: [payload.text, draft.text].filter(Boolean).join('\n'),
    photos: [...photos, ...draft.photos],
  }));
}

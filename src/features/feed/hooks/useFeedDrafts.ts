import type { LocalPhoto } from '../../../shared/media/photo';
import { useDraft } from '../../../shared/offline/drafts';

const emptyPostDraft: { caption: string; photos: LocalPhoto[] } = { caption: '', photos: [] };
const emptyCommentDraft = { text: '' };

export function usePostDraft() {
  return useDraft('photoPost', emptyPostDraft);
}

export function useCommentDraft(feedItemId: string) {
  return useDraft(`comment/${feedItemId}`, emptyCommentDraft);
}

/** Adds the text of a rejected write to a draft without replacing what the draft holds. */
export function appendDraftText(draftText: string, text: string): string {
  return [draftText, text].filter(Boolean).join('\n');
}

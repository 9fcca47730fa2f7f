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

import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { ComposerBar } from '../../../shared/components/forms/ComposerBar';
import type { InputHandle } from '../../../shared/components/forms/Input';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import { useCommentDraft } from '../hooks/useFeedDrafts';
import { commentWrite } from '../services/feedWrites';

interface CommentComposerProps {
  feedItemId: string;
  inputRef: Ref<InputHandle>;
  onSent: () => void;
}

export function CommentComposer({ feedItemId, inputRef, onSent }: CommentComposerProps) {
  const { t } = useTranslation('feed');
  const { draft, updateDraft, clearDraft } = useCommentDraft(feedItemId);

  function sendComment() {
    enqueueWrite(commentWrite, { feedItemId, text: draft.text.trim() });
    clearDraft();
    onSent();
  }

  return (
    <ComposerBar
      inputRef={inputRef}
      label={t('comments.placeholder')}
      value={draft.text}
      onChangeText={(text) => updateDraft({ text })}
      onSend={sendComment}
      maxLength={fieldLimits.commentText.max}
    />
  );
}

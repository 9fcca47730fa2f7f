import { useMutation } from '@tanstack/react-query';
import { type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../../shared/api/fieldLimits';
import { ComposerBar } from '../../../../shared/components/forms/ComposerBar';
import type { InputHandle } from '../../../../shared/components/forms/Input';
import { confirmDiscardChanges } from '../../../../shared/components/sheet/confirmDiscardChanges';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { getDisplayName } from '../../../../shared/format/users';
import { useDraft } from '../../../../shared/offline/drafts';
import { enqueueWrite } from '../../../../shared/offline/writeQueue';
import { emptyReplyDraft, getReplyDraftKey, type ReplyDraft } from '../../services/forumDrafts';
import { replyWrite } from '../../services/forumWrites';
import { saveReply } from '../../services/postActions';
import type { QuoteDraft, Reply, Topic } from '../../types';
import { ComposerBanner } from './ComposerBanner';

export interface ReplyComposerHandle {
  startQuote: (quote: QuoteDraft) => void;
  startEdit: (reply: Reply) => void;
}

interface ReplyComposerProps {
  ref: Ref<ReplyComposerHandle>;
  topic: Topic;
  onSend: () => void;
}

export function ReplyComposer({ ref, topic, onSend }: ReplyComposerProps) {
  const { t } = useTranslation(['forum', 'common']);
  const { draft, updateDraft, clearDraft } = useDraft(getReplyDraftKey(topic.id), emptyReplyDraft);
  const { text, quote, edit } = draft;
  const inputRef = useRef<InputHandle>(null);
  const endEdit = () => updateDraft({ edit: undefined });
  const editMutation = useMutation({
    mutationFn: (change: { replyId: string; text: string }) =>
      saveReply(change.replyId, change.text),
    onSuccess: endEdit,
    onError: showErrorToast,
  });
  const barProps = { label: t('composer.label'), maxLength: fieldLimits.replyBody.max, inputRef };

  /** Runs `action`, which ends the edit in progress. It asks first if that discards changed text. */
  async function confirmEditEnd(action: () => void) {
    const hasUnsavedEdit = edit !== undefined && edit.text !== edit.savedText;
    if (!hasUnsavedEdit || (await confirmDiscardChanges(t('composer.discardEditMessage')))) {
      action();
    }
  }

  function fillComposer(changes: Partial<ReplyDraft>) {
    void confirmEditEnd(() => {
      updateDraft({ edit: undefined, ...changes });
      inputRef.current?.focus();
    });
  }

  useImperativeHandle(ref, () => ({
    startQuote: (newQuote) => fillComposer({ quote: newQuote }),
    startEdit: ({ id, body }) =>
      fillComposer({ edit: { replyId: id, text: body, savedText: body } }),
  }));

  function sendReply() {
    enqueueWrite(replyWrite, {
      topicId: topic.id,
      topicTitle: topic.title,
      body: text.trim(),
      quote,
    });
    clearDraft();
    onSend();
  }

  if (edit) {
    return (
      <ComposerBar
        {...barProps}
        value={edit.text}
        onChangeText={(value) => updateDraft({ edit: { ...edit, text: value } })}
        onSend={() => editMutation.mutate(edit)}
        isBusy={editMutation.isPending}
        sendIcon="checkmark"
        sendLabel={t('common:actions.save')}
        banner={
          <ComposerBanner
            icon="create-outline"
            title={t('composer.editing')}
            closeLabel={t('composer.cancelEdit')}
            onClose={() => void confirmEditEnd(endEdit)}
          />
        }
      />
    );
  }
  return (
    <ComposerBar
      {...barProps}
      value={text}
      onChangeText={(value) => updateDraft({ text: value })}
      onSend={sendReply}
      banner={
        quote && (
          <ComposerBanner
            icon="return-up-back"
            title={t('composer.quoting', { name: getDisplayName(quote.source.author) })}
            text={quote.source.excerpt}
            closeLabel={t('composer.removeQuote')}
            onClose={() => updateDraft({ quote: undefined })}
          />
        )
      }
    />
  );
}

import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import type { Schema } from '../../../shared/api/schema';
import { ComposerBar } from '../../../shared/components/forms/ComposerBar';
import { IconButton } from '../../../shared/components/IconButton';
import { AttachmentStrip } from '../../../shared/media/AttachmentStrip';
import { pickPhotos, useIsPreparingPhotos } from '../../../shared/media/pickPhotos';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import { requestAlertPermission } from '../../notifications/services/alertPermission';
import { useTypingReport } from '../hooks/useTypingReport';
import { sendMessageWrite } from '../services/sendMessageWrite';
import { useMessageDraft } from '../store/messageDraft';
import { MessageEditBar } from './MessageEditBar';

const maxAttachedPhotoCount = 6;

export function MessageComposer({ peer }: { peer: Schema<'UserSummary'> }) {
  const { t } = useTranslation('messages');
  const { draft, updateDraft, clearDraft } = useMessageDraft(peer.id);
  const { reportTyping, resetTyping } = useTypingReport(peer.id);
  const isPreparingPhotos = useIsPreparingPhotos();
  const { text, photos, edit } = draft;

  if (edit) {
    return (
      <MessageEditBar
        key={edit.messageId}
        peerId={peer.id}
        edit={edit}
        onChange={(changedEdit) => updateDraft({ edit: changedEdit })}
      />
    );
  }

  function changeText(changedText: string) {
    updateDraft({ text: changedText });
    reportTyping();
  }

  async function attachPhotos() {
    updateDraft({ photos: await pickPhotos(maxAttachedPhotoCount) });
  }

  // A message holds one photo, so each is its own message and the text goes with the last.
  function sendDraft() {
    for (const photo of photos.slice(0, -1)) {
      enqueueWrite(sendMessageWrite, { peer, text: '' }, [photo]);
    }
    enqueueWrite(sendMessageWrite, { peer, text: text.trim() }, photos.slice(-1));
    clearDraft();
    resetTyping();
    // Someone who has just sent a message expects an answer, which explains the system's prompt.
    void requestAlertPermission();
  }

  const hasPhotos = photos.length > 0;
  return (
    <ComposerBar
      label={t('composer.label')}
      value={text}
      onChangeText={changeText}
      onSend={sendDraft}
      maxLength={fieldLimits.messageText.max}
      hasAttachment={hasPhotos}
      isBusy={isPreparingPhotos}
      leading={
        !hasPhotos && (
          <IconButton
            variant="plain"
            icon="image-outline"
            iconSize={24}
            color="textSecondary"
            label={t('composer.attach')}
            isDisabled={isPreparingPhotos}
            onPress={() => void attachPhotos()}
          />
        )
      }
      banner={
        hasPhotos && (
          <AttachmentStrip
            photos={photos}
            maxCount={maxAttachedPhotoCount}
            onChange={(changedPhotos) => updateDraft({ photos: changedPhotos })}
          />
        )
      }
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { ComposerBar } from '../../../shared/components/forms/ComposerBar';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import type { InputHandle } from '../../../shared/components/forms/Input';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { applyMessage } from '../services/messageCache';
import { editMessage } from '../services/messagesApi';
import type { MessageEdit } from '../store/messageDraft';

interface MessageEditBarProps {
  peerId: string;
  edit: MessageEdit;
  /** Receives `undefined` when the edit is saved or cancelled. */
  onChange: (edit: MessageEdit | undefined) => void;
}

/** Replaces the composer while a sent message is edited. A failed save keeps the text. */
export function MessageEditBar({ peerId, edit, onChange }: MessageEditBarProps) {
  const { t } = useTranslation(['messages', 'common']);
  const inputRef = useRef<InputHandle>(null);
  const save = useMutation({
    mutationFn: () => editMessage(edit.messageId, edit.text),
    onSuccess: (message) => {
      applyMessage(peerId, message);
      onChange(undefined);
    },
  });

  useEffect(() => inputRef.current?.focus(), []);

  const banner = (
    <>
      <View className="flex-row items-center gap-3">
        <Icon name="pencil" size={18} color="primary" />
        <View className="flex-1">
          <Text variant="metaStrong" color="primary">
            {t('composer.editing')}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {edit.originalText || t('preview.photo')}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label={t('composer.cancelEditing')}
          onPress={() => onChange(undefined)}
        />
      </View>
      {save.error && <ErrorText message={getErrorMessage(save.error)} />}
    </>
  );

  return (
    <ComposerBar
      inputRef={inputRef}
      label={t('composer.label')}
      value={edit.text}
      onChangeText={(text) => onChange({ ...edit, text })}
      onSend={() => save.mutate()}
      maxLength={fieldLimits.messageText.max}
      hasAttachment={edit.hasImage}
      isBusy={save.isPending}
      sendIcon="checkmark"
      sendLabel={t('common:actions.save')}
      banner={banner}
    />
  );
}

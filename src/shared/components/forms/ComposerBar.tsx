import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countCharacters } from '../../api/fieldLimits';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { BottomBar } from '../layout/BottomBar';
import { CharacterCounter } from './CharacterCounter';
import { Input, type InputHandle } from './Input';

interface ComposerBarProps {
  /** The accessibility label and the placeholder of the input. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onSend: () => void;
  /** In code points. A counter appears near the limit, and longer text cannot be sent. */
  maxLength: number;
  /** Allows sending without text. */
  hasAttachment?: boolean;
  isBusy?: boolean;
  sendIcon?: IconName;
  sendLabel?: string;
  /** A button before the input. */
  leading?: ReactNode;
  /** Content above the input, such as a quote or an attachment. */
  banner?: ReactNode;
  inputRef?: Ref<InputHandle>;
}

const counterThreshold = 0.9;

/** The message input, for the `footer` of a `Screen` or the end of a tall `Sheet`. */
export function ComposerBar({
  label,
  value,
  onChangeText,
  onSend,
  maxLength,
  hasAttachment = false,
  isBusy = false,
  sendIcon = 'arrow-up',
  sendLabel,
  leading,
  banner,
  inputRef,
}: ComposerBarProps) {
  const { t } = useTranslation();
  const length = countCharacters(value);
  const canSend = (length > 0 || hasAttachment) && length <= maxLength && !isBusy;

  return (
    <BottomBar className="bg-backgroundInset">
      {banner}
      {length >= maxLength * counterThreshold && (
        <View className="items-end">
          <CharacterCounter length={length} maxLength={maxLength} />
        </View>
      )}
      <View className="flex-row items-end gap-2.5">
        {leading ? <View className="-ml-2.5 -mr-1.5">{leading}</View> : null}
        <View className="min-h-11 flex-1 justify-center rounded-[22px] bg-cardBackground px-4">
          <Input
            ref={inputRef}
            multiline
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChangeText}
            style={{ maxHeight: 132, paddingTop: 11, paddingBottom: 11, lineHeight: 22 }}
          />
        </View>
        <IconButton
          variant="primary"
          icon={sendIcon}
          label={sendLabel ?? t('actions.send')}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </BottomBar>
  );
}

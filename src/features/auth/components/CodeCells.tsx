import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme/tokens';
import { codeLength } from '../smsCode';

interface CodeCellsProps {
  code: string;
  onChangeText: (text: string) => void;
  isRefused: boolean;
  isDisabled: boolean;
}

export function CodeCells({ code, onChangeText, isRefused, isDisabled }: CodeCellsProps) {
  const { t } = useTranslation('auth');
  return (
    <CodeField
      // Mounting the input again after it was disabled returns the focus to it.
      key={String(isDisabled)}
      aria-label={t('code.label')}
      autoFocus={!isDisabled}
      readOnly={isDisabled}
      cellCount={codeLength}
      // The default limit of one character per cell would cut a pasted "123 456".
      maxLength={undefined}
      inputMode="numeric"
      keyboardAppearance="dark"
      textContentType="oneTimeCode"
      value={code}
      onChangeText={onChangeText}
      textInputStyle={{ color: colors.transparent }}
      rootStyle={{ gap: 8, opacity: isDisabled ? 0.6 : 1 }}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          className={clsx(
            'h-[60px] flex-1 items-center justify-center rounded-card border-[1.5px] bg-cardBackground',
            isRefused && 'border-destructive',
            !isRefused && (isFocused ? 'border-primaryStrong' : 'border-transparent'),
          )}
        >
          <Text variant="title">{symbol}</Text>
        </View>
      )}
    />
  );
}

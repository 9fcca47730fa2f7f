import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { countCharacters } from '../../api/fieldLimits';
import { useIsInSheet } from '../sheet/sheetContext';
import { Text } from '../Text';
import { CharacterCounter } from './CharacterCounter';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  error?: string;
  /** Marks the field without a message, if its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** Shows a counter of code points. Longer text is never cut; the form refuses it. */
  maxLength?: number;
  /** The initial height of a `multiline` field. */
  minHeight?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  className?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  hint,
  maxLength,
  minHeight = 120,
  leading,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useIsInSheet();
  const validBorder = isFocused ? 'border-primaryStrong' : 'border-transparent';
  const counter = maxLength !== undefined && (
    <CharacterCounter length={countCharacters(inputProps.value)} maxLength={maxLength} />
  );

  return (
    <View className={clsx('gap-2', className)}>
      {!isLabelHidden && (
        <View className="flex-row items-center justify-between gap-3">
          <Text aria-hidden variant="sectionLabel" className="shrink">
            {label}
          </Text>
          {counter}
        </View>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-card border-[1.5px] px-3.5',
          isInSheet ? 'bg-backgroundInset' : 'bg-cardBackground',
          isInvalid ? 'border-destructive' : validBorder,
        )}
      >
        {leading}
        <Input
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          style={[
            { flex: 1, minHeight: 51 },
            inputProps.multiline && {
              minHeight,
              paddingTop: 14,
              paddingBottom: 14,
              lineHeight: 22,
            },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
      {isLabelHidden && counter && inputProps.value !== '' && (
        <View className="items-end">{counter}</View>
      )}
    </View>
  );
}

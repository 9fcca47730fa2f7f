import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type Ref, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { TextInput as GestureTextInput } from 'react-native-gesture-handler';
import { colors, fonts } from '../../theme/tokens';
import { useIsInSheet } from '../sheet/sheetContext';

export interface InputHandle {
  focus: () => void;
  blur: () => void;
}

export interface InputProps extends Omit<TextInputProps, 'className' | 'maxLength'> {
  ref?: Ref<InputHandle>;
}

const inputStyle = {
  minWidth: 0,
  padding: 0,
  color: colors.textPrimary,
  fontFamily: fonts.regular,
  fontSize: 16,
};

/** A themed text input without a frame. Inside a sheet it moves the sheet above the keyboard. */
export function Input({ ref, style, ...props }: InputProps) {
  const inputRef = useRef<GestureTextInput>(null);
  const Component = useIsInSheet() ? BottomSheetTextInput : TextInput;

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
  }));

  return (
    <Component
      ref={inputRef}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.primaryStrong}
      style={[inputStyle, style]}
      {...props}
    />
  );
}

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, colors, typography } from '../theme/tokens';

type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const tertiaryVariants: TextVariant[] = ['meta', 'caption', 'sectionLabel'];

/** `variant` and `color` set the type; `className` is for layout and alignment. */
export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const defaultColor = tertiaryVariants.includes(variant) ? 'textTertiary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}

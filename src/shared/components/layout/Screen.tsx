import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { colors, layout } from '../../theme/tokens';
import { BottomEdgeContext, useBottomEdge } from './bottomInset';

interface ScreenProps {
  /** A `DetailHeader` or a `TabHeader`, which applies the top safe-area inset. */
  header?: ReactNode;
  /** A `ComposerBar` or a `BottomBar`. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const edgeAboveFooter = { inset: 0, dockHeight: 0 };

/** The frame of a screen. Its content shrinks while the keyboard is open. */
export function Screen({ header, footer, children }: ScreenProps) {
  const bottomEdge = useBottomEdge();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={layout.floatingGap - bottomEdge.inset}
      style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.background }}
    >
      {header}
      <BottomEdgeContext value={footer ? edgeAboveFooter : bottomEdge}>
        <View className="flex-1">{children}</View>
      </BottomEdgeContext>
      {footer}
    </KeyboardAvoidingView>
  );
}

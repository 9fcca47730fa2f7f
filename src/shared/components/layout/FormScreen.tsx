import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { layout } from '../../theme/tokens';
import { BottomBar } from './BottomBar';
import { useBottomEdge } from './bottomInset';

interface FormScreenProps {
  header: ReactNode;
  /** The submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling form that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: FormScreenProps) {
  const { inset, dockHeight } = useBottomEdge();
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer ? footerHeight - inset + layout.cardGap : 0;

  return (
    <View className="flex-1 bg-background">
      {header}
      <KeyboardAwareScrollView
        bottomOffset={heightAboveKeyboard + layout.gutter * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: (footer ? 0 : inset) + layout.gutter }}
      >
        <View className="grow gap-5 px-gutter">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: inset + dockHeight - layout.cardGap }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar className="bg-background">{footer}</BottomBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCloseSheet } from './sheetContext';

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={closeSheet}
        className="flex-1 bg-backdrop"
      />
    </Animated.View>
  );
}

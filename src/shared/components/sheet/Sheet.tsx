import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/tokens';
import { useSafeBottomMargin } from '../layout/bottomInset';
import { Text } from '../Text';
import { SheetBackdrop } from './SheetBackdrop';
import { useSheetState } from './sheetContext';
import { sheetAnimationMs } from './sheetStore';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Keeps the title for screen readers only. */
  isTitleHidden?: boolean;
  /**
   * A tall sheet has a fixed height and no padding, for a list that scrolls by itself. By default
   * the sheet fits its content, pads it, and scrolls if it must.
   */
  isTall?: boolean;
  children: ReactNode;
}

const tallSnapPoints = ['85%'];

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-cardBackground" />;
}

function SheetHandle() {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-handle" />
    </View>
  );
}

/** The frame of every sheet. Pass the component that renders it to `showSheet`. */
export function Sheet({
  title,
  subtitle,
  isTitleHidden = false,
  isTall = false,
  children,
}: SheetProps) {
  const { isClosing, close } = useSheetState();
  const sheetRef = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useSafeBottomMargin() + layout.floatingGap;
  const animationConfigs = useBottomSheetTimingConfigs({ duration: sheetAnimationMs });

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close();
    }
  }, [isClosing]);

  const heading = !isTitleHidden && (
    <View className="gap-1 px-gutter pb-4">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      onAccessibilityEscape={close}
      className={clsx('absolute inset-0 overflow-hidden', isClosing && 'pointer-events-none')}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={animationConfigs}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableContentPanningGesture={!isTall}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? tallSnapPoints : undefined}
        keyboardBlurBehavior="restore"
        topInset={top}
        onClose={close}
      >
        {isTall ? (
          <View className="flex-1">
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {heading}
            <View className="gap-2 px-gutter" style={{ paddingBottom }}>
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

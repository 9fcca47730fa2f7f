import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { MinimizedRoom } from '../../features/rooms/components/MinimizedRoom';
import { useHasActiveRoom } from '../../features/rooms/hooks/useHasActiveRoom';
import { BottomEdgeContext, useSafeBottomMargin } from '../../shared/components/layout/bottomInset';
import { layout } from '../../shared/theme/tokens';

/** Docks the minimized room below a detail screen, which shrinks so that no control is covered. */
export function DockedRoomLayout({ children }: { children: ReactNode }) {
  const hasActiveRoom = useHasActiveRoom();
  const paddingBottom = useSafeBottomMargin();
  const dockHeight = layout.floatingGap + layout.minimizedRoomHeight + paddingBottom;
  const bottomEdge = useMemo(
    () => (hasActiveRoom ? { inset: layout.floatingGap, dockHeight } : undefined),
    [hasActiveRoom, dockHeight],
  );

  return (
    <View className="flex-1">
      <BottomEdgeContext value={bottomEdge}>{children}</BottomEdgeContext>
      {hasActiveRoom && (
        <View
          className="bg-backgroundInset px-4"
          style={{ height: dockHeight, paddingTop: layout.floatingGap, paddingBottom }}
        >
          <MinimizedRoom />
        </View>
      )}
    </View>
  );
}

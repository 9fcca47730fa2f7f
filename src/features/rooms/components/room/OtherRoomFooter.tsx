import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../../../shared/components/layout/BottomBar';
import { layout } from '../../../../shared/theme/tokens';
import { useHasActiveRoom } from '../../hooks/useHasActiveRoom';
import { MinimizedRoom } from '../MinimizedRoom';

/** The footer of a room that the user is not in. The navigator docks no minimized room there. */
export function OtherRoomFooter({ children }: { children?: ReactNode }) {
  const hasActiveRoom = useHasActiveRoom();
  return (
    <BottomBar>
      {children}
      {hasActiveRoom && (
        <View style={{ height: layout.minimizedRoomHeight }}>
          <MinimizedRoom />
        </View>
      )}
    </BottomBar>
  );
}

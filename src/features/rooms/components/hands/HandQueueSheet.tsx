import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Sheet } from '../../../../shared/components/sheet/Sheet';
import { EmptyState } from '../../../../shared/components/states/EmptyState';
import { useCloseSheetOnLeave } from '../../hooks/useCloseSheetOnLeave';
import { useRaisedHands } from '../../hooks/useRaisedHands';
import { filterVisibleUserIds, useRoomStore } from '../../store/roomStore';
import { UserIdList } from '../UserIdList';
import { HandQueueRow } from './HandQueueRow';

export function HandQueueSheet({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const hands = useRaisedHands(roomId);
  const userIds = useRoomStore(
    useShallow((state) => filterVisibleUserIds(state, state.roster.handQueue)),
  );
  useCloseSheetOnLeave();

  return (
    <Sheet isTall title={t('hands.title')} subtitle={t('hands.subtitle')}>
      <UserIdList
        userIds={userIds}
        renderRow={(userId) => (
          <HandQueueRow
            key={userId}
            roomId={roomId}
            userId={userId}
            hand={hands?.find((hand) => hand.userId === userId)}
          />
        )}
        empty={
          <EmptyState
            isCompact
            icon="hand-right-outline"
            title={t('hands.emptyTitle')}
            message={t('hands.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}

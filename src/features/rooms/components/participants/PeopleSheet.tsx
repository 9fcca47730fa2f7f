import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { SearchField } from '../../../../shared/components/forms/SearchField';
import { Sheet } from '../../../../shared/components/sheet/Sheet';
import { EmptyState } from '../../../../shared/components/states/EmptyState';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { useCloseSheetOnLeave } from '../../hooks/useCloseSheetOnLeave';
import { useParticipant } from '../../hooks/useParticipant';
import type { ParticipantPath } from '../../services/hostTools';
import { filterVisibleUserIds, useRoomStore } from '../../store/roomStore';
import { searchParticipants } from '../../store/roster';
import { UserIdList } from '../UserIdList';
import { describeParticipant } from './describeParticipant';
import { showParticipantMenu } from './showParticipantMenu';

function PersonRow({ roomId, userId }: ParticipantPath) {
  const participant = useParticipant(userId);
  return (
    participant && (
      <UserRow
        user={participant.user}
        subtitle={describeParticipant(participant)}
        onPress={() => showParticipantMenu(roomId, participant.user)}
        className="py-1.5"
      />
    )
  );
}

export function PeopleSheet({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const [query, setQuery] = useState('');
  const count = useRoomStore((state) => state.roster.participants.size);
  const userIds = useRoomStore(
    useShallow((state) =>
      filterVisibleUserIds(
        state,
        searchParticipants(state.roster, query).map(({ user }) => user.id),
      ),
    ),
  );
  useCloseSheetOnLeave();

  return (
    <Sheet isTall title={t('people.title')} subtitle={t('people.subtitle', { count })}>
      <SearchField
        label={t('people.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-gutter mb-2"
      />
      <UserIdList
        userIds={userIds}
        renderRow={(userId) => <PersonRow roomId={roomId} userId={userId} />}
        empty={
          <EmptyState
            isCompact
            icon="search-outline"
            title={t('people.emptyTitle')}
            message={t('people.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}

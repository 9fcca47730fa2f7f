import type { ReactElement, ReactNode } from 'react';
import type { Schema } from '../../../shared/api/schema';
import { QueryList } from '../../../shared/components/lists/QueryList';
import type { QueryState } from '../../../shared/components/states/QueryFallback';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { UserRow } from '../../../shared/components/users/UserRow';
import { useFriendshipStates } from '../hooks/useFriendshipStates';
import { FriendshipStateButton } from './FriendshipStateButton';

interface CandidateListProps {
  query: QueryState;
  candidates: { user: Schema<'UserSummary'>; subtitle: string }[] | undefined;
  header?: ReactElement;
  empty: ReactNode;
}

/** Users who were found or suggested, each with the friendship action. */
export function CandidateList({ query, candidates, header, empty }: CandidateListProps) {
  const getState = useFriendshipStates(candidates?.map(({ user }) => user.id) ?? []);

  return (
    <QueryList
      query={query}
      items={candidates}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item: { user, subtitle } }) => (
        <UserRow
          user={user}
          subtitle={subtitle}
          avatarSize={44}
          trailing={
            <FriendshipStateButton user={user} state={getState(user.id)} className="min-w-28" />
          }
        />
      )}
      gap={16}
      ListHeaderComponent={header}
      skeleton={<UserListSkeleton />}
      empty={empty}
    />
  );
}

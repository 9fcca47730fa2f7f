import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { Tag } from '../../../shared/components/Tag';
import { UserRow } from '../../../shared/components/users/UserRow';
import { formatRelativeTime } from '../../../shared/format/time';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useVisits } from '../hooks/useVisits';

export function VisitorsScreen({ navigation }: ScreenProps<'Visitors'>) {
  const { t } = useTranslation('profile');
  const query = useVisits();

  return (
    <Screen header={<DetailHeader title={t('visitors.title')} subtitle={t('visitors.subtitle')} />}>
      <PagedList
        query={query}
        items={query.data}
        gap={16}
        keyExtractor={(visit) => visit.visitor.id}
        renderItem={({ item: { visitor, lastVisitedAt, isNew } }) => (
          <UserRow
            user={visitor}
            avatarSize={44}
            subtitle={formatRelativeTime(lastVisitedAt)}
            trailing={isNew && <Tag label={t('visitors.new')} />}
          />
        )}
        skeleton={<UserListSkeleton />}
        empty={
          <EmptyState
            icon="eye-outline"
            title={t('visitors.emptyTitle')}
            message={t('visitors.emptyMessage')}
            action={{
              label: t('visitors.emptyAction'),
              onPress: () => navigation.navigate('FindFriends'),
            }}
          />
        }
      />
    </Screen>
  );
}

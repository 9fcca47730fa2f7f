import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { usePointEntries } from '../hooks/usePointEntries';
import { PointEntryRow } from './PointEntryRow';

export function PointHistory() {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const query = usePointEntries();

  return (
    <PagedList
      query={query}
      items={query.data}
      gap={8}
      keyExtractor={(entry) => String(entry.id)}
      renderItem={({ item }) => <PointEntryRow {...item} />}
      skeleton={<UserListSkeleton />}
      empty={
        <EmptyState
          icon="sparkles-outline"
          iconColor="rewardAccent"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{
            label: t('history.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Forum' }, { pop: true }),
          }}
        />
      }
    />
  );
}

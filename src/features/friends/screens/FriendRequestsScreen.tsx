import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { FriendRequestCard, FriendRequestsSkeleton } from '../components/FriendRequestCard';
import { useFriendRequests } from '../hooks/useFriendRequests';
import type { RequestDirection } from '../services/friendsApi';

const directions: RequestDirection[] = ['received', 'sent'];

export function FriendRequestsScreen({ navigation }: ScreenProps<'FriendRequests'>) {
  const { t } = useTranslation('friends');
  const [direction, setDirection] = useState<RequestDirection>('received');
  const query = useFriendRequests(direction);
  const findAction = {
    label: t('find.title'),
    onPress: () => navigation.navigate('FindFriends', undefined, { pop: true }),
  };

  return (
    <Screen
      header={
        <DetailHeader
          title={t('requests.title')}
          actions={<IconButton icon="person-add-outline" iconSize={20} {...findAction} />}
        />
      }
    >
      <SegmentedControl
        label={t('requests.title')}
        options={directions.map((value) => ({ value, label: t(`requests.${value}.tab`) }))}
        value={direction}
        onChange={setDirection}
        className="mx-gutter mb-3"
      />
      <PagedList
        key={direction}
        query={query}
        items={query.data}
        keyExtractor={(request) => request.user.id}
        renderItem={({ item }) => <FriendRequestCard request={item} direction={direction} />}
        skeleton={<FriendRequestsSkeleton />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(`requests.${direction}.emptyTitle`)}
            message={t('requests.emptyMessage')}
            action={findAction}
          />
        }
      />
    </Screen>
  );
}

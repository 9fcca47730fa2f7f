import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/layout/Screen';
import { TabHeader } from '../../../shared/components/layout/TabHeader';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { useScrollToNewWrite } from '../../../shared/offline/useScrollToNewWrite';
import { LiveRoomBanner } from '../../rooms/components/LiveRoomBanner';
import { invalidateRooms } from '../../rooms/services/roomQueries';
import { feedListProps } from '../components/feedListProps';
import { RejectedComments } from '../components/RejectedComments';
import { UnsentPostCard } from '../components/UnsentPostCard';
import { useFeed } from '../hooks/useFeedItems';
import { useUnsentWrites } from '../../../shared/offline/useUnsentWrites';
import type { FeedItem } from '../services/feedApi';
import { photoPostWrite } from '../services/feedWrites';

function EmptyFeed() {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="football-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.findFriends'), onPress: () => navigation.navigate('FindFriends') }}
      secondaryAction={{
        label: t('empty.browseForum'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Forum' }),
      }}
    />
  );
}

export function FeedScreen() {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const query = useFeed();
  const unsentPosts = useUnsentWrites(photoPostWrite, query.data);
  const listRef = useRef<FlashListRef<FeedItem>>(null);

  useScrollToTop(listRef);
  useScrollToNewWrite(listRef, unsentPosts);

  function refreshFeed() {
    invalidateRooms();
    return query.refetch();
  }

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <PagedList
        {...feedListProps}
        ref={listRef}
        query={query}
        items={query.data}
        onRefresh={refreshFeed}
        hasFloatingButton
        ListHeaderComponent={
          <>
            <LiveRoomBanner className="mb-3" />
            <RejectedComments />
            {unsentPosts.map((write) => (
              <UnsentPostCard key={write.id} write={write} />
            ))}
          </>
        }
        empty={unsentPosts.length === 0 && <EmptyFeed />}
      />
      <FloatingButton label={t('post.create')} onPress={() => navigation.navigate('CreatePost')} />
    </Screen>
  );
}

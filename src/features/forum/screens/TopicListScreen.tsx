import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useScrollToNewWrite } from '../../../shared/offline/useScrollToNewWrite';
import { useUnsentWrites } from '../../../shared/offline/useUnsentWrites';
import { TopicCard } from '../components/list/TopicCard';
import { UnsentTopicCard } from '../components/list/UnsentTopicCard';
import { TopicListSkeleton } from '../components/Skeletons';
import { useCategory, useTopics } from '../hooks/useForumQueries';
import { forumKeys } from '../services/forumCache';
import { topicWrite } from '../services/forumWrites';
import type { TopicSummary } from '../types';

export function TopicListScreen({ route, navigation }: ScreenProps<'TopicList'>) {
  const { t } = useTranslation(['forum', 'common']);
  const { categoryId } = route.params;
  const category = useCategory(categoryId);
  const query = useTopics(categoryId);
  useRefetchOnFocus(forumKeys.topicList(categoryId));

  const unsentWrites = useUnsentWrites(
    topicWrite,
    query.data,
    (payload) => payload.categoryId === categoryId,
  );
  const listRef = useRef<FlashListRef<TopicSummary>>(null);
  useScrollToNewWrite(listRef, unsentWrites);
  const openForm = () => navigation.navigate('NewTopic', { categoryId });

  return (
    <Screen
      header={
        <DetailHeader
          title={category?.name}
          subtitle={category && t('topicCount', { count: category.topicCount })}
          actions={
            <IconButton
              icon="search-outline"
              label={t('common:header.search')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TopicCard topic={item} />}
        ListHeaderComponent={
          <>
            {unsentWrites.map((write) => (
              <UnsentTopicCard key={write.id} write={write} />
            ))}
          </>
        }
        hasFloatingButton
        skeleton={<TopicListSkeleton />}
        empty={
          unsentWrites.length === 0 && (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('list.emptyAction'), onPress: openForm }}
            />
          )
        }
      />
      {category && <FloatingButton label={t('list.newTopic')} onPress={openForm} />}
    </Screen>
  );
}

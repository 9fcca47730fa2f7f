import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { categoriesKey, useCategories } from '../../../shared/api/useCategories';
import { Screen } from '../../../shared/components/layout/Screen';
import { TabHeader } from '../../../shared/components/layout/TabHeader';
import { QueryList } from '../../../shared/components/lists/QueryList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { CardListSkeleton } from '../../../shared/components/states/Skeleton';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import { CategoryCard } from '../components/list/CategoryCard';
import { RejectedReplies } from '../components/list/RejectedReplies';
import type { Category } from '../types';

export function ForumScreen() {
  const { t } = useTranslation('forum');
  const query = useCategories();
  const listRef = useRef<FlashListRef<Category>>(null);
  useRefetchOnFocus(categoriesKey);
  useScrollToTop(listRef);

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryList
        ref={listRef}
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CategoryCard category={item} />}
        ListHeaderComponent={RejectedReplies}
        skeleton={<CardListSkeleton />}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

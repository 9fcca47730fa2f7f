import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { TopicListSkeleton } from '../../forum/components/Skeletons';
import { usePostSearch } from '../hooks/usePostSearch';
import { PostResultCard } from './PostResultCard';

export function PostSearchResults({
  postType,
  text,
}: {
  postType: Schema<'PostType'>;
  text: string;
}) {
  const { t } = useTranslation('search');
  const { query, searchText } = usePostSearch(postType, text);

  return (
    <PagedList
      query={query}
      items={query.data}
      keyExtractor={({ topicId, sequence }) => `${topicId}/${sequence}`}
      renderItem={({ item }) => <PostResultCard result={item} searchText={searchText} />}
      onRefresh={null}
      skeleton={<TopicListSkeleton />}
      empty={
        <EmptyState
          icon="search-outline"
          title={t(`noResults.${postType}`)}
          message={t('noResultsMessage')}
        />
      }
    />
  );
}

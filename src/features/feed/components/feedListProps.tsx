import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { FeedItem } from '../services/feedApi';
import { PhotoPostSkeleton } from './PhotoPostSkeleton';
import { ForumActivityCard } from './ForumActivityCard';
import { PhotoPostCard } from './PhotoPostCard';

const FeedItemCard = memo(function FeedItemCard({ item }: { item: FeedItem }) {
  const navigation = useNavigation();
  return item.forumActivity ? (
    <ForumActivityCard item={item} activity={item.forumActivity} />
  ) : (
    <PhotoPostCard
      post={item}
      onOpen={() => navigation.navigate('Post', { feedItemId: item.id })}
    />
  );
});

/** The list props that the feed and the timelines share. */
export const feedListProps = {
  renderItem: ({ item }: { item: FeedItem }) => <FeedItemCard item={item} />,
  keyExtractor: (item: FeedItem) => item.id,
  getItemType: (item: FeedItem) => item.type,
  skeleton: <PhotoPostSkeleton count={2} />,
};

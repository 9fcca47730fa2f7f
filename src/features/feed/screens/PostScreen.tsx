import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InputHandle } from '../../../shared/components/forms/Input';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { QueryFallbackScreen } from '../../../shared/components/states/QueryFallbackScreen';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { CommentComposer } from '../components/CommentComposer';
import { CommentRow } from '../components/CommentRow';
import { PhotoPostSkeleton } from '../components/PhotoPostSkeleton';
import { PhotoPostCard } from '../components/PhotoPostCard';
import { UnavailablePost } from '../components/UnavailablePost';
import { UnsentCommentRow } from '../components/UnsentCommentRow';
import { useComments, usePost } from '../hooks/usePost';
import { useUnsentWrites } from '../../../shared/offline/useUnsentWrites';
import type { Comment } from '../services/feedApi';
import { invalidatePost } from '../services/feedCache';
import { commentWrite } from '../services/feedWrites';

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { feedItemId } = route.params;
  const { t } = useTranslation('feed');
  const closeScreen = useCloseScreen();
  const postQuery = usePost(feedItemId);
  const commentsQuery = useComments(feedItemId);
  const unsentComments = useUnsentWrites(
    commentWrite,
    commentsQuery.data,
    (payload) => payload.feedItemId === feedItemId,
  );
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<InputHandle>(null);
  const postHeightRef = useRef(0);

  function scrollToComments() {
    listRef.current?.scrollToOffset({ offset: postHeightRef.current, animated: true });
  }

  if (!postQuery.data) {
    return (
      <QueryFallbackScreen
        title={t('post.title')}
        query={postQuery}
        skeleton={<PhotoPostSkeleton count={1} />}
        unavailable={<UnavailablePost feedItemId={feedItemId} />}
      />
    );
  }

  return (
    <Screen
      header={<DetailHeader title={t('post.title')} />}
      footer={
        <CommentComposer feedItemId={feedItemId} inputRef={inputRef} onSent={scrollToComments} />
      }
    >
      <PagedList
        ref={listRef}
        query={commentsQuery}
        items={commentsQuery.data}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow feedItemId={feedItemId} comment={item} />}
        onRefresh={() => invalidatePost(feedItemId)}
        gap={16}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            <View onLayout={(event) => (postHeightRef.current = event.nativeEvent.layout.height)}>
              <PhotoPostCard
                post={postQuery.data}
                onComment={() => inputRef.current?.focus()}
                onDeleted={closeScreen}
              />
            </View>
            <Text role="heading" variant="sectionLabel" className="pt-1">
              {t('comments.heading')}
            </Text>
            {unsentComments.map((write) => (
              <UnsentCommentRow key={write.id} write={write} />
            ))}
          </View>
        }
        skeleton={<UserListSkeleton count={3} />}
        empty={
          unsentComments.length === 0 && (
            <EmptyState
              isCompact
              icon="chatbubble-outline"
              title={t('comments.emptyTitle')}
              message={t('comments.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { LinkedText } from '../../../shared/components/LinkedText';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import { PhotoGrid } from '../../../shared/media/PhotoGrid';
import { useRelativeTime } from '../../../shared/hooks/useRelativeTime';
import type { FeedItem } from '../services/feedApi';
import { showPostMenu } from '../services/feedMenus';
import { PostActions } from './PostActions';

interface PhotoPostCardProps {
  post: FeedItem;
  /** Set in a list: the caption is shortened, and a tap opens the post instead of the viewer. */
  onOpen?: () => void;
  onComment?: () => void;
  onDeleted?: () => void;
}

export function PhotoPostCard({ post, onOpen, onComment, onDeleted }: PhotoPostCardProps) {
  const { t } = useTranslation('feed');
  const time = useRelativeTime(post.createdAt);
  const caption = onOpen ? (
    <Pressable role="button" onPress={onOpen} className="pt-3 active:opacity-70">
      <Text numberOfLines={4}>{post.caption}</Text>
    </Pressable>
  ) : (
    <LinkedText selectable className="pt-3">
      {post.caption}
    </LinkedText>
  );

  return (
    <Card isPadded={false} className="px-4 pb-1 pt-3">
      <UserRow
        user={post.author}
        subtitle={time}
        trailing={
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            iconSize={20}
            color="textTertiary"
            label={t('post.options')}
            onPress={() => showPostMenu(post, onDeleted)}
            className="-mr-3"
          />
        }
      />
      <View className="pt-2.5">
        <PhotoGrid photos={post.images} onPress={onOpen} />
      </View>
      {post.caption !== '' && caption}
      <PostActions post={post} onComment={() => (onComment ?? onOpen)?.()} />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../shared/components/Icon';
import { PressableScale } from '../../../shared/components/PressableScale';
import { Text } from '../../../shared/components/Text';
import { formatCompactCount } from '../../../shared/format/numbers';
import { useLike } from '../hooks/useLike';
import type { FeedItem } from '../services/feedApi';

const actionClassName = 'min-h-11 min-w-11 flex-row items-center gap-1.5 pr-3';

function LikeButton({ post }: { post: FeedItem }) {
  const { t } = useTranslation('feed');
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const scale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'accentPink' : 'textTertiary';

  function handlePress() {
    if (!isLiked) {
      scale.set(withSequence(withTiming(1.35, { duration: 110 }), withSpring(1)));
    }
    toggleLike();
  }

  return (
    <PressableScale
      aria-label={`${t(isLiked ? 'post.unlike' : 'post.like')}, ${t('post.likes', { count: likeCount })}`}
      onPress={handlePress}
      className={actionClassName}
    >
      <Animated.View style={iconStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={21} color={color} />
      </Animated.View>
      <Text variant="label" color={color}>
        {likeCount > 0 ? formatCompactCount(likeCount) : t('post.like')}
      </Text>
    </PressableScale>
  );
}

export function PostActions({ post, onComment }: { post: FeedItem; onComment: () => void }) {
  const { t } = useTranslation('feed');
  return (
    <View className="flex-row gap-2">
      <LikeButton post={post} />
      <PressableScale
        aria-label={t('post.comments', { count: post.commentCount })}
        onPress={onComment}
        className={actionClassName}
      >
        <Icon name="chatbubble-outline" size={19} color="textTertiary" />
        <Text variant="label" color="textTertiary">
          {post.commentCount > 0 ? formatCompactCount(post.commentCount) : t('post.comment')}
        </Text>
      </PressableScale>
    </View>
  );
}

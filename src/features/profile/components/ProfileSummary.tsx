import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { isolateDirection } from '../../../shared/format/textDirection';
import { ModerationQueueLink } from '../../moderation/components/ModerationQueueLink';
import { RankCard } from '../../ranks/components/RankCard';
import { ContactButtons } from './ContactButtons';
import { ProfileStatTiles } from './ProfileStatTiles';

interface ProfileSummaryProps {
  profile: Schema<'Profile'>;
  isOwn: boolean;
  onShowFriends: () => void;
}

/** Everything above the tabs. */
export function ProfileSummary({ profile, isOwn, onShowFriends }: ProfileSummaryProps) {
  const navigation = useNavigation();
  const { user, mood } = profile;

  return (
    <View className="gap-2.5">
      <View className="items-center pb-0.5 pt-[3px]">
        <View className="rounded-full bg-background p-[5px]">
          <Avatar user={user} size={96} ringColor="primary" />
        </View>
        <Text role="heading" variant="title" className="mt-1.5 text-center">
          {user.displayName}
        </Text>
        <Text variant="bodySmall" color="textTertiary" className="text-center">
          {mood ? `@${user.username} · ` : `@${user.username}`}
          <Text variant="bodySmall" color="textSecondary">
            {isolateDirection(mood)}
          </Text>
        </Text>
      </View>
      {!isOwn && <ContactButtons user={user} isFriend={profile.isFriend} />}
      <RankCard
        tier={user.rankTier}
        points={profile.points}
        tierMinPoints={profile.tierMinPoints}
        nextTierMinPoints={profile.nextTierMinPoints}
        onPress={() => navigation.navigate('Ranks')}
      />
      <ProfileStatTiles profile={profile} onShowFriends={onShowFriends} />
      {isOwn && profile.role === 'moderator' && <ModerationQueueLink />}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { FriendshipButton } from '../../friends/components/FriendshipButton';
import { cachePeer } from '../../messages/services/messageCache';

interface ContactButtonsProps {
  user: Schema<'UserSummary'>;
  isFriend: boolean;
}

export function ContactButtons({ user, isFriend }: ContactButtonsProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  function openThread() {
    cachePeer(user);
    navigation.navigate('Conversation', { userId: user.id });
  }

  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <View className="shrink grow">
        <FriendshipButton user={user} />
      </View>
      <View className="shrink grow">
        <Button
          variant={isFriend ? 'primary' : 'secondary'}
          size="small"
          icon={isFriend ? undefined : 'chatbubble-outline'}
          label={t('actions.message')}
          onPress={openThread}
        />
      </View>
      {isFriend && (
        <IconButton
          icon="dice-outline"
          label={t('actions.challenge')}
          onPress={() => navigation.navigate('GamesLobby', { opponentId: user.id })}
        />
      )}
    </View>
  );
}

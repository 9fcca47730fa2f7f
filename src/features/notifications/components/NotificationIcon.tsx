import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Avatar } from '../../../shared/components/users/Avatar';
import { type ColorName, colors } from '../../../shared/theme/tokens';

const typeStyles: Record<Schema<'NotificationType'>, { icon: IconName; color: ColorName }> = {
  message: { icon: 'mail', color: 'primary' },
  topicReply: { icon: 'chatbubbles', color: 'accentTeal' },
  quote: { icon: 'arrow-undo', color: 'accentTeal' },
  roomStarted: { icon: 'mic', color: 'liveIndicator' },
  roomDeleted: { icon: 'calendar-clear', color: 'accentCoral' },
  friendRequest: { icon: 'person-add', color: 'accentViolet' },
  friendAccepted: { icon: 'people', color: 'accentViolet' },
  like: { icon: 'heart', color: 'accentPink' },
  comment: { icon: 'chatbox-ellipses', color: 'accentPink' },
  trophy: { icon: 'trophy', color: 'rewardAccent' },
  gameChallenge: { icon: 'dice', color: 'accentCoral' },
  gameStarted: { icon: 'dice', color: 'accentCoral' },
  contentRemoved: { icon: 'shield', color: 'destructive' },
};

/** The actor's avatar with a badge for the type, or the type's icon if there is no actor. */
export function NotificationIcon({ type, actor }: Pick<Schema<'Notification'>, 'type' | 'actor'>) {
  const { icon, color } = typeStyles[type];
  if (!actor) {
    return <IconTile icon={icon} color={color} size={44} />;
  }
  return (
    <View className="h-11 w-11">
      <Avatar user={actor} size={44} />
      <View
        className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name={icon} size={11} color="textOnPrimary" />
      </View>
    </View>
  );
}

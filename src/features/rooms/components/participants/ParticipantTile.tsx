import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../../shared/components/Icon';
import { PressableScale } from '../../../../shared/components/PressableScale';
import { Text } from '../../../../shared/components/Text';
import { Avatar } from '../../../../shared/components/users/Avatar';
import { getDisplayName, getFirstName } from '../../../../shared/format/users';
import type { ColorName } from '../../../../shared/theme/tokens';
import { reactionEmoji, useReactionStore } from '../../store/reactionStore';
import { useRoomStore } from '../../store/roomStore';
import type { RoomParticipant } from '../../types';
import { Emoji } from '../Emoji';
import { describeParticipant } from './describeParticipant';
import { showParticipantMenu } from './showParticipantMenu';

const badgeClassName =
  'absolute -right-2 items-center justify-center rounded-full border-2 border-background bg-elevatedBackground';

function ReactionBadge({ userId }: { userId: string }) {
  const kind = useReactionStore(
    ({ reactions }) => reactions.filter((reaction) => reaction.userId === userId).at(-1)?.kind,
  );
  return (
    kind && (
      <View className={clsx(badgeClassName, '-top-2 h-[26px] w-[26px]')}>
        <Emoji character={reactionEmoji[kind]} size={13} />
      </View>
    )
  );
}

interface ParticipantTileProps {
  roomId: string;
  participant: RoomParticipant;
  isSpeaking?: boolean;
  badge?: { icon: IconName; color: ColorName };
  /** A line below the name. */
  children?: ReactNode;
}

export function ParticipantTile(props: ParticipantTileProps) {
  const { roomId, participant, isSpeaking = false, badge, children } = props;
  const { t } = useTranslation('rooms');
  const { user } = participant;
  const isOwn = useRoomStore((state) => state.ownUserId === user.id);
  const isListener = participant.role === 'listener';

  return (
    <PressableScale
      aria-label={`${getDisplayName(user)}, ${describeParticipant(participant, isSpeaking)}`}
      onPress={() => showParticipantMenu(roomId, user)}
      className="items-center px-0.5 py-1.5"
    >
      <View className={isListener ? 'mb-1' : 'mb-1.5'}>
        <Avatar user={user} size={isListener ? 44 : 60} isSpeaking={isSpeaking} />
        {badge && (
          <View
            className={clsx(
              badgeClassName,
              isListener ? '-bottom-1.5 h-[22px] w-[22px]' : '-bottom-1 h-[26px] w-[26px]',
            )}
          >
            <Icon name={badge.icon} size={isListener ? 11 : 13} color={badge.color} />
          </View>
        )}
        <ReactionBadge userId={user.id} />
      </View>
      <Text variant={isListener ? 'meta' : 'metaStrong'} numberOfLines={1} className="max-w-full">
        {isOwn ? t('participant.you') : getFirstName(user)}
      </Text>
      {children}
    </PressableScale>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableScale } from '../../../../shared/components/PressableScale';
import { sendReaction } from '../../services/participation';
import { reactionEmoji } from '../../store/reactionStore';
import type { RoomReactionKind } from '../../types';
import { Emoji } from '../Emoji';

const reactionKinds = Object.keys(reactionEmoji) as RoomReactionKind[];

export function ReactionBar({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  return (
    <View className="flex-row gap-2.5">
      {reactionKinds.map((kind) => (
        <PressableScale
          key={kind}
          aria-label={t(`reactions.${kind}`)}
          onPress={() => sendReaction(roomId, kind)}
          className="h-11 flex-1 items-center justify-center rounded-full bg-controlBackground"
        >
          <Emoji character={reactionEmoji[kind]} size={20} />
        </PressableScale>
      ))}
    </View>
  );
}

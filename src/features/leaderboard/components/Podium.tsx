import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Gradient } from '../../../shared/components/Gradient';
import { PressableScale } from '../../../shared/components/PressableScale';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { formatNumber } from '../../../shared/format/numbers';
import { useOpenProfile } from '../../../shared/navigation/useOpenProfile';
import { colors } from '../../../shared/theme/tokens';

const gold = { color: 'medalGold', avatarSize: 72, height: 104 } as const;
const silver = { color: 'medalSilver', avatarSize: 56, height: 74 } as const;
const bronze = { color: 'medalBronze', avatarSize: 56, height: 54 } as const;
const stepStyles = [gold, silver, bronze];
const stepColors = [colors.elevatedBackground, colors.background] as const;

export const podiumSize = stepStyles.length;

/** Entries with equal scores share a rank, and so a medal and a height. */
function PodiumStep({ entry }: { entry: Schema<'LeaderboardEntry'> | undefined }) {
  const { t } = useTranslation('leaderboard');
  const openProfile = useOpenProfile();
  if (!entry) {
    return (
      <View className="flex-1" style={{ height: bronze.height }}>
        <Gradient colors={stepColors} direction="vertical" className="rounded-t-card" />
      </View>
    );
  }

  const { rank, user, score } = entry;
  const { color, avatarSize, height } = stepStyles[rank - 1] ?? bronze;
  return (
    <PressableScale
      aria-label={t('entryLabel', { rank, name: user.displayName, score })}
      onPress={() => openProfile(user.id)}
      className="flex-1 items-center"
    >
      <Avatar user={user} size={avatarSize} ringColor={color} />
      <Text variant="metaStrong" numberOfLines={1} className="mt-2.5 max-w-full">
        {user.displayName}
      </Text>
      <Text variant="meta">{formatNumber(score)}</Text>
      <View className="mt-1 items-center self-stretch pt-2.5" style={{ height }}>
        <Gradient colors={stepColors} direction="vertical" className="rounded-t-card" />
        <Text variant="title" color={color} maxFontSizeMultiplier={1.2}>
          {rank}
        </Text>
      </View>
    </PressableScale>
  );
}

/** The first three of `entries`, with the first in the middle. */
export function Podium({ entries }: { entries: Schema<'LeaderboardEntry'>[] }) {
  const [first, second, third] = entries;
  return (
    <View className="flex-row items-end gap-2.5 pb-1 pt-2">
      <PodiumStep entry={second} />
      <PodiumStep entry={first} />
      <PodiumStep entry={third} />
    </View>
  );
}

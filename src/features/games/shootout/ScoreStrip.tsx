import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import type { Kick } from './useKickReplay';

function KickMark({ kick }: { kick: Kick | undefined }) {
  if (!kick) {
    return <View className="h-4 w-4 rounded-full bg-elevatedBackground" />;
  }
  const isGoal = kick.outcome === 'goal';
  return (
    <View
      className={clsx(
        'h-4 w-4 items-center justify-center rounded-full',
        isGoal ? 'bg-accentTeal' : 'bg-accentPink',
      )}
    >
      <Icon name={isGoal ? 'checkmark-sharp' : 'close-sharp'} size={12} color="background" />
    </View>
  );
}

function countGoals(kicks: Kick[]): number {
  return kicks.filter(({ outcome }) => outcome === 'goal').length;
}

interface TeamProps {
  name: string;
  isOwn: boolean;
  kicks: Kick[];
  shownRounds: number[];
}

function Team({ name, isOwn, kicks, shownRounds }: TeamProps) {
  const { t } = useTranslation('games');
  return (
    <View
      accessible
      role="img"
      aria-label={t('shootout.scoreLabel', {
        name,
        goalCount: countGoals(kicks),
        kickCount: kicks.length,
      })}
      className={clsx(
        'flex-1 gap-1 px-2.5 py-2',
        isOwn ? 'border-l-4 border-ownPiece' : 'items-end border-r-4 border-opponentPiece',
      )}
    >
      <Text variant="sectionLabel" color="textPrimary" numberOfLines={1} allowFontScaling={false}>
        {name}
      </Text>
      <View className="flex-row gap-[3px]">
        {shownRounds.map((round) => (
          <KickMark key={round} kick={kicks[round]} />
        ))}
      </View>
    </View>
  );
}

interface ScoreStripProps {
  kicks: Kick[];
  /** The index of the kick in the scene. */
  kickIndex: number;
  regulationKickCount: number;
  opponentName: string;
}

/** The score as a broadcast shows it. In sudden death the marks show the latest rounds. */
export function ScoreStrip({
  kicks,
  kickIndex,
  regulationKickCount,
  opponentName,
}: ScoreStripProps) {
  const { t } = useTranslation('games');
  const ownKicks = kicks.filter((kick) => kick.isViewerShooter);
  const opposingKicks = kicks.filter((kick) => !kick.isViewerShooter);
  const round = Math.floor(kickIndex / 2) + 1;
  const firstShownRound = Math.max(0, round - regulationKickCount);
  const shownRounds = Array.from(
    { length: regulationKickCount },
    (_, index) => firstShownRound + index,
  );

  return (
    <View className="absolute inset-x-2.5 top-2.5 items-center">
      <View className="flex-row self-stretch overflow-hidden rounded-tag bg-backgroundInset">
        <Team name={t('game.you')} isOwn kicks={ownKicks} shownRounds={shownRounds} />
        <View className="min-w-[76px] items-center justify-center bg-ownPiece px-2">
          <Text variant="title" color="background" allowFontScaling={false}>
            {countGoals(ownKicks)} – {countGoals(opposingKicks)}
          </Text>
        </View>
        <Team name={opponentName} isOwn={false} kicks={opposingKicks} shownRounds={shownRounds} />
      </View>
      <View
        className={clsx(
          'rounded-b-tag px-3 py-0.5',
          firstShownRound > 0 ? 'bg-rewardAccent' : 'bg-primary',
        )}
      >
        <Text variant="sectionLabel" color="textOnPrimary" allowFontScaling={false}>
          {firstShownRound > 0
            ? t('shootout.suddenDeath')
            : t('shootout.round', { round, roundCount: regulationKickCount })}
        </Text>
      </View>
    </View>
  );
}

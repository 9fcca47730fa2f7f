import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Glow } from '../../../shared/components/Glow';
import { IconTile } from '../../../shared/components/IconTile';
import { useBottomInset } from '../../../shared/components/layout/bottomInset';
import { Notice } from '../../../shared/components/Notice';
import { Tag } from '../../../shared/components/Tag';
import { Text } from '../../../shared/components/Text';
import { getFirstName } from '../../../shared/format/users';
import { useChallenge } from '../hooks/useGameCommands';
import { useLobby } from '../hooks/useGameQueries';
import { useReplaceWithGame } from '../hooks/useReplaceWithGame';
import type { Game } from '../services/gamesApi';
import { BackToGamesButton } from './BackToGamesButton';
import { outcomeStyles } from './outcomeStyles';

function ResultActions({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const replaceWithGame = useReplaceWithGame();
  const rematch = useChallenge(replaceWithGame);
  const opponent = game.opponent.user;
  const isOffered = useLobby().data?.challenges.some(
    (other) =>
      other.type === game.type && other.opponent.user.id === opponent.id && !other.isChallenger,
  );

  return (
    <>
      {isOffered && (
        <Notice
          icon="repeat"
          color="primary"
          message={t('result.rematchOffered', { name: getFirstName(opponent) })}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <BackToGamesButton className="grow" />
        {game.result?.reason !== 'forfeited' && !opponent.isDeleted && (
          <Button
            label={t(isOffered ? 'result.acceptRematch' : 'result.rematch')}
            isBusy={rematch.isPending}
            className="shrink grow"
            onPress={() =>
              rematch.mutate({ type: game.type, opponentId: opponent.id, rematchOfId: game.id })
            }
          />
        )}
      </View>
    </>
  );
}

/** The result, below the final position. */
export function ResultPanel({ game, result }: { game: Game; result: Schema<'GameResult'> }) {
  const { t } = useTranslation('games');
  const paddingBottom = useBottomInset();
  const { outcome, reason } = result;
  const { icon, color } = outcomeStyles[outcome];
  const name = getFirstName(game.opponent.user);

  return (
    <Animated.View entering={FadeInDown}>
      <View
        className="mt-3 gap-4 overflow-hidden rounded-t-sheet bg-cardBackground px-gutter pt-5"
        style={{ paddingBottom }}
      >
        <Glow size={340} color={color} opacity={0.2} className="-left-28 -top-32" />
        <View role="status" className="flex-row items-center gap-3.5">
          <IconTile icon={icon} color={color} size={56} />
          <View className="flex-1">
            <View className="flex-row items-center justify-between gap-2">
              <Text role="heading" variant="title" numberOfLines={2} className="shrink">
                {t(`result.titles.${outcome}`, { name })}
              </Text>
              {outcome === 'won' && (
                <Tag color={color} label={t('result.points', { points: game.rules.winPoints })} />
              )}
            </View>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {t(`result.reasons.${outcome}.${reason}`, { name, defaultValue: '' })}
            </Text>
          </View>
        </View>
        <ResultActions game={game} />
      </View>
    </Animated.View>
  );
}

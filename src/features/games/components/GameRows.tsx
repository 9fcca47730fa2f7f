import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Tag } from '../../../shared/components/Tag';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { formatRelativeTime } from '../../../shared/format/time';
import { getDisplayName, getFirstName } from '../../../shared/format/users';
import type { Game } from '../services/gamesApi';
import { openGame } from '../services/openGame';
import { ChallengeButtons } from './ChallengeButtons';
import { ChallengeExpiry } from './ChallengeExpiry';
import { GameArt } from './GameArt';
import { outcomeStyles } from './outcomeStyles';
import { TurnClock } from './TurnClock';

/** The opponent's avatar, which opens their profile, with the game's artwork as a badge. */
function OpponentLink({ game }: { game: Game }) {
  return (
    <UserProfileLink user={game.opponent.user} className="pr-1.5">
      <Avatar user={game.opponent.user} size={44} />
      <View className="absolute -bottom-2 -right-1  rounded-tag bg-cardBackground p-0.5">
        <GameArt type={game.type} size={20} />
      </View>
    </UserProfileLink>
  );
}

interface GameRowProps {
  game: Game;
  /** The turn or the outcome, for screen readers. */
  status: string;
  subtitle: ReactNode;
  trailing: ReactNode;
}

function GameRow({ game, status, subtitle, trailing }: GameRowProps) {
  const { t } = useTranslation('games');
  const name = getDisplayName(game.opponent.user);
  return (
    <Card isPadded={false} className="flex-row items-center pl-3">
      <OpponentLink game={game} />
      <Pressable
        role="button"
        aria-label={t('lobby.gameRowLabel', { game: t(`names.${game.type}`), name, status })}
        onPress={() => openGame(game.id)}
        className="min-h-[68px] flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
      >
        <View className="flex-1 items-start">
          <Text variant="bodyStrong" numberOfLines={1} className="max-w-full">
            {name}
          </Text>
          <Text variant="meta">{subtitle}</Text>
        </View>
        {trailing}
      </Pressable>
    </Card>
  );
}

export function ActiveGameRow({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const { isToMove } = game.viewer;
  const status = t(isToMove ? 'lobby.yourMove' : 'lobby.theirMove');
  return (
    <GameRow
      game={game}
      status={status}
      subtitle={
        <>
          <Text variant="metaStrong" color={isToMove ? 'primary' : 'textSecondary'}>
            {status}
          </Text>
          {` · ${t(`names.${game.type}`)}`}
        </>
      }
      trailing={isToMove && <TurnClock game={game} />}
    />
  );
}

export function ResultRow({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  if (!game.result) {
    return null;
  }
  const { outcome, endedAt } = game.result;
  const status = t(`lobby.outcomes.${outcome}`);
  return (
    <GameRow
      game={game}
      status={status}
      subtitle={`${t(`names.${game.type}`)} · ${formatRelativeTime(endedAt, { isShort: true })}`}
      trailing={<Tag label={status} color={outcomeStyles[outcome].color} />}
    />
  );
}

export function ChallengeCard({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const name = getFirstName(game.opponent.user);
  return (
    <Card isPadded={false} className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <OpponentLink game={game} />
        <View className="flex-1">
          <Text variant="bodyStrong">
            {t(game.isChallenger ? 'challenge.sent' : 'challenge.received', { name })}
          </Text>
          <Text variant="meta">{t(`names.${game.type}`)}</Text>
        </View>
        <ChallengeExpiry game={game} isShort />
      </View>
      <ChallengeButtons game={game} size="small" />
    </Card>
  );
}

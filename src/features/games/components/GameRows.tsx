import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Tag } from '../../../shared/components/Tag';
import { Text } from '../../../shared/components/Text';
import { formatRelativeTime } from '../../../shared/format/time';
import { getDisplayName, getFirstName } from '../../../shared/format/users';
import type { ColorName } from '../../../shared/theme/tokens';
import type { Game } from '../services/gamesApi';
import { openGame } from '../services/openGame';
import { ChallengeButtons } from './ChallengeButtons';
import { ChallengeExpiry } from './ChallengeExpiry';
import { GameArt } from './GameArt';
import { outcomeStyles } from './outcomeStyles';
import { TurnClock } from './TurnClock';

interface GameSummaryProps {
  game: Game;
  title: string;
  detail?: string;
  children: ReactNode;
}

function GameSummary({ game, title, detail, children }: GameSummaryProps) {
  const { t } = useTranslation('games');
  return (
    <View className="flex-row items-center gap-3">
      <GameArt type={game.type} size={44} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {[t(`names.${game.type}`), detail].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface GameRowProps {
  game: Game;
  status: string;
  statusColor: ColorName;
  detail?: string;
}

function GameRow({ game, status, statusColor, detail }: GameRowProps) {
  const { t } = useTranslation('games');
  const name = getDisplayName(game.opponent.user);
  return (
    <Card
      isPadded={false}
      className="p-3"
      accessibilityLabel={t('lobby.gameRowLabel', { game: t(`names.${game.type}`), name, status })}
      onPress={() => openGame(game.id)}
    >
      <GameSummary game={game} title={name} detail={detail}>
        <Tag label={status} color={statusColor} />
        {game.viewer.isToMove && <TurnClock game={game} />}
      </GameSummary>
    </Card>
  );
}

export function ActiveGameRow({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  return game.viewer.isToMove ? (
    <GameRow game={game} status={t('lobby.yourMove')} statusColor="primary" />
  ) : (
    <GameRow game={game} status={t('lobby.theirMove')} statusColor="textSecondary" />
  );
}

export function ResultRow({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  if (!game.result) {
    return null;
  }
  const { outcome, endedAt } = game.result;
  return (
    <GameRow
      game={game}
      status={t(`lobby.outcomes.${outcome}`)}
      statusColor={outcomeStyles[outcome].color}
      detail={formatRelativeTime(endedAt, { isShort: true })}
    />
  );
}

export function ChallengeCard({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const name = getFirstName(game.opponent.user);
  return (
    <Card isPadded={false} className="gap-3 p-3">
      <GameSummary
        game={game}
        title={t(game.isChallenger ? 'challenge.sent' : 'challenge.received', { name })}
      >
        <ChallengeExpiry game={game} isShort />
      </GameSummary>
      <ChallengeButtons game={game} size="small" />
    </Card>
  );
}

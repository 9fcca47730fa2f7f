import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import type { Game } from '../services/gamesApi';
import { TurnClock } from './TurnClock';

/** What one game type shows about a player. */
export interface PlayerDetails {
  status?: string;
  badge: ReactNode;
}

interface PlayerBarProps extends PlayerDetails {
  game: Game;
  player: Schema<'GamePlayer'>;
}

export function PlayerBar({ game, player, status, badge }: PlayerBarProps) {
  const { t } = useTranslation('games');
  const { user, timeoutCount, isToMove } = player;
  const isViewer = player === game.viewer;

  return (
    <UserRow
      user={user}
      subtitle={status}
      subtitleColor={isViewer && isToMove ? 'primary' : undefined}
      onPress={isViewer ? null : undefined}
      className="min-h-[60px] px-gutter"
      trailing={
        <>
          <View className="items-end gap-1">
            <View className="flex-row">{badge}</View>
            {timeoutCount > 0 && (
              <Text variant="caption" color="warning" maxFontSizeMultiplier={1.2}>
                {t('game.timeouts', { timeoutCount, limit: game.rules.forfeitTimeoutCount })}
              </Text>
            )}
          </View>
          {isToMove && <TurnClock game={game} />}
        </>
      }
    />
  );
}

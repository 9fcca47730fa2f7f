import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { QueryView } from '../../../shared/components/states/QueryView';
import { Text } from '../../../shared/components/Text';
import { useJoinQueue } from '../hooks/useGameCommands';
import { useLobby } from '../hooks/useGameQueries';
import { gameTypes } from '../services/gamesApi';
import { FriendPickerSheet } from './FriendPickerSheet';
import { ActiveGameRow, ChallengeCard, ResultRow } from './GameRows';
import { GameTypeCard, GameTypeSkeleton } from './GameTypeCard';
import { QueueStatus } from './QueueStatus';

function GameTypeCards({ queueEntry }: Pick<Schema<'GameLobby'>, 'queueEntry'>) {
  const { t } = useTranslation('games');
  const join = useJoinQueue();

  return gameTypes.map((type) => {
    const game = t(`names.${type}`);
    return (
      <GameTypeCard key={type} type={type}>
        {queueEntry?.type === type ? (
          <QueueStatus entry={queueEntry} />
        ) : (
          <>
            <Button
              size="small"
              icon="flash"
              label={t('lobby.findOpponent')}
              accessibilityLabel={t('lobby.findOpponentLabel', { game })}
              isBusy={join.isPending && join.variables === type}
              className="shrink grow"
              onPress={() => join.mutate(type)}
            />
            <Button
              size="small"
              variant="secondary"
              icon="people"
              label={t('lobby.challenge')}
              accessibilityLabel={t('lobby.challengeLabel', { game })}
              className="shrink grow"
              onPress={() => showSheet(<FriendPickerSheet type={type} />)}
            />
          </>
        )}
      </GameTypeCard>
    );
  });
}

export function Lobby() {
  const { t } = useTranslation('games');
  const query = useLobby();

  return (
    <QueryView query={query} skeleton={<GameTypeSkeleton />}>
      {({ queueEntry, challenges, activeGames, recentResults }) => (
        <ScrollContent onRefresh={query.refetch} className="gap-6 pt-1">
          {challenges.length > 0 && (
            <Section title={t('lobby.challenges')}>
              {challenges.map((game) => (
                <ChallengeCard key={game.id} game={game} />
              ))}
            </Section>
          )}
          {activeGames.length > 0 && (
            <Section title={t('lobby.activeGames')}>
              {activeGames.map((game) => (
                <ActiveGameRow key={game.id} game={game} />
              ))}
            </Section>
          )}
          <Section title={t('lobby.play')}>
            <GameTypeCards queueEntry={queueEntry} />
          </Section>
          <Section title={t('lobby.recentResults')}>
            {recentResults.map((game) => (
              <ResultRow key={game.id} game={game} />
            ))}
            {recentResults.length === 0 && (
              <Card>
                <Text variant="bodySmall" color="textTertiary">
                  {t('lobby.noResults')}
                </Text>
              </Card>
            )}
          </Section>
        </ScrollContent>
      )}
    </QueryView>
  );
}

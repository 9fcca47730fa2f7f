import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glow } from '../../../shared/components/Glow';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { getFirstName } from '../../../shared/format/users';
import type { Game } from '../services/gamesApi';
import { BackToGamesButton } from './BackToGamesButton';
import { ChallengeButtons } from './ChallengeButtons';
import { ChallengeExpiry } from './ChallengeExpiry';
import { GameArt } from './GameArt';

function getWordingKeys({ result, isChallenger }: Game) {
  switch (result?.reason) {
    case undefined:
      return isChallenger
        ? (['sent', 'sentHint'] as const)
        : (['received', 'receivedHint'] as const);
    case 'declined':
      return [isChallenger ? 'declined' : 'declinedByViewer', 'closedHint'] as const;
    case 'expired':
      return ['expired', 'closedHint'] as const;
    default:
      return ['cancelled', 'closedHint'] as const;
  }
}

/** A game that has not started: an open challenge, or one that ended without a game. */
export function ChallengeView({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const [titleKey, hintKey] = getWordingKeys(game);
  const isOpen = game.state === 'waiting';

  return (
    <>
      <ScrollContent className="items-center justify-center gap-3">
        <View className="mb-3 items-center justify-center gap-8">
          <Glow size={340} opacity={isOpen ? 1 : 0.5} />
          <GameArt type={game.type} size={120} />
          <View className="flex-row items-center gap-6">
            <UserProfileLink user={game.viewer.user}>
              <Avatar user={game.viewer.user} size={72} ringColor="ownPiece" />
            </UserProfileLink>
            <Text variant="heading" color="primary">
              {t('challenge.versus')}
            </Text>
            <UserProfileLink user={game.opponent.user}>
              <Avatar user={game.opponent.user} size={72} ringColor="opponentPiece" />
            </UserProfileLink>
          </View>
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t(`challenge.${titleKey}`, { name: getFirstName(game.opponent.user) })}
        </Text>
        <Text color="textSecondary" className="max-w-[300px] text-center">
          {t(`challenge.${hintKey}`)}
        </Text>
        {isOpen && <ChallengeExpiry game={game} />}
      </ScrollContent>
      <BottomBar>{isOpen ? <ChallengeButtons game={game} /> : <BackToGamesButton />}</BottomBar>
    </>
  );
}

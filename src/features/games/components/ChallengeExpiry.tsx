import { useTranslation } from 'react-i18next';
import { Tag } from '../../../shared/components/Tag';
import { formatCountdown } from '../../../shared/format/time';
import { useSecondsLeft } from '../hooks/useSecondsLeft';
import type { Game } from '../services/gamesApi';

export function ChallengeExpiry({ game, isShort = false }: { game: Game; isShort?: boolean }) {
  const { t } = useTranslation('games');
  const time = formatCountdown(useSecondsLeft(game.deadline));
  return <Tag icon="time-outline" label={isShort ? time : t('challenge.expiresIn', { time })} />;
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { useGameCommand } from '../hooks/useGameCommands';
import type { Game } from '../services/gamesApi';

interface ChallengeButtonsProps extends Pick<ButtonProps, 'size'> {
  game: Game;
}

/** Cancel for the challenger; Decline and Accept for the other player. */
export function ChallengeButtons({ game, size }: ChallengeButtonsProps) {
  const { t } = useTranslation('games');
  const command = useGameCommand();
  const commands = game.isChallenger ? (['cancel'] as const) : (['decline', 'accept'] as const);

  return (
    <View className="flex-row gap-2.5">
      {commands.map((name) => (
        <Button
          key={name}
          variant={name === 'accept' ? 'primary' : 'secondary'}
          size={size}
          label={t(`challenge.${name}`)}
          isBusy={command.isPending && command.variables.name === name}
          isDisabled={command.isPending && command.variables.name !== name}
          className="flex-1"
          onPress={() => command.mutate({ game, name })}
        />
      ))}
    </View>
  );
}

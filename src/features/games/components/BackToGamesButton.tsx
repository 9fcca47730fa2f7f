import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';

/** Returns to the lobby below this screen, or replaces this screen with the lobby. */
export function BackToGamesButton({ className }: { className?: string }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('game.backToGames')}
      className={className}
      onPress={() => navigation.dispatch(StackActions.popTo('GamesLobby', {}))}
    />
  );
}

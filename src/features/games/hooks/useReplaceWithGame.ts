import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns a function that replaces the calling screen with a game. It does nothing once the user
 * has left that screen, since the action would replace the focused one, even the tabs.
 */
export function useReplaceWithGame(): (gameId: string) => void {
  const navigation = useNavigation();

  return (gameId) => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Game', { gameId }));
    }
  };
}

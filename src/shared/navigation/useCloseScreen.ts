import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back if the calling screen is still focused. After a slow request,
 * `goBack` would close whichever screen the user has moved to.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

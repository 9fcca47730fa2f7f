import { StackActions, useNavigation } from '@react-navigation/native';
import { isRouteFocused } from './openRoute';

/** Returns a function that pushes a user's profile, unless that profile is already focused. */
export function useOpenProfile(): (userId: string) => void {
  const navigation = useNavigation();
  return (userId) => {
    if (!isRouteFocused(`/users/${userId}`)) {
      navigation.dispatch(StackActions.push('UserProfile', { userId }));
    }
  };
}

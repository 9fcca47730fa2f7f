import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscardChanges } from '../components/sheet/confirmDiscardChanges';

/** Asks before the user leaves the screen while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscardChanges().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });
}

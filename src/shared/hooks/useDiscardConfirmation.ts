import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../components/sheet/confirmAction';

/** Asks before the user leaves the screen while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmAction({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardChanges.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });
}

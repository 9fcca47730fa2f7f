import { t } from 'i18next';
import { confirmAction } from './confirmAction';

/** Resolves with true if the user agrees to lose their unsaved changes. */
export function confirmDiscardChanges(message?: string): Promise<boolean> {
  return confirmAction({
    title: t('common:discardChanges.title'),
    message: message ?? t('common:discardChanges.message'),
    confirmLabel: t('common:actions.discard'),
    cancelLabel: t('common:discardChanges.keepEditing'),
    isDestructive: true,
  });
}

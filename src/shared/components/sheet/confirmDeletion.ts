import { t } from 'i18next';
import { showErrorToast } from '../toast/toastStore';
import { confirmAction } from './confirmAction';

/** Asks in a sheet, and runs `deleteTarget` if the user confirms. A failure is shown in a toast. */
export function confirmDeletion(
  question: { title: string; message?: string },
  deleteTarget: () => Promise<void>,
): void {
  confirmAction({ ...question, confirmLabel: t('common:actions.delete'), isDestructive: true })
    .then((isConfirmed) => (isConfirmed ? deleteTarget() : undefined))
    .catch(showErrorToast);
}

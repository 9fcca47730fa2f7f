import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { useQueuedWriteCount } from '../../../shared/offline/useQueuedWrites';
import { signOut } from '../../../shared/session/signOut';

/** Returns a function that signs out after a confirmation, which names any unsent items. */
export function useSignOut(): () => void {
  const { t } = useTranslation('auth');
  const unsentCount = useQueuedWriteCount();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return () => void confirmSignOut().catch(showErrorToast);
}

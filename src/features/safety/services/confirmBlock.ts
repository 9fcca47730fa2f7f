import { t } from 'i18next';
import type { Schema } from '../../../shared/api/schema';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { applyBlockChange } from './applyBlockChange';
import { blockUser } from './safetyApi';

/** Asks, blocks and drops everything cached. Resolves with whether the user is now blocked. */
export async function confirmBlock(user: Schema<'UserSummary'>): Promise<boolean> {
  const name = user.displayName;
  const isConfirmed = await confirmAction({
    title: t('safety:block.title', { name }),
    message: t('safety:block.message'),
    confirmLabel: t('safety:block.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) {
    return false;
  }
  try {
    await blockUser(user.id);
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast(t('safety:block.done', { name }));
  applyBlockChange({ isBlocked: true });
  return true;
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updatePagedItems } from '../../../shared/api/cacheUpdates';
import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { applyBlockChange } from '../services/applyBlockChange';
import { listBlockedUsers, unblockUser } from '../services/safetyApi';

const queryKey = ['blockedUsers'];

export function useBlockList() {
  return usePagedQuery({ queryKey, fetchPage: listBlockedUsers });
}

export function useUnblockConfirmation(user: Schema<'UserSummary'>) {
  const { t } = useTranslation('safety');
  const name = user.displayName;
  const { mutate, isPending } = useMutation({
    mutationFn: unblockUser,
    onSuccess(_, userId) {
      updatePagedItems<Schema<'BlockedUser'>>(queryKey, (items) =>
        items.filter((item) => item.user.id !== userId),
      );
      applyBlockChange({ isBlocked: false });
      showToast(t('unblock.done', { name }));
    },
    onError: showErrorToast,
  });

  async function confirmUnblock() {
    const isConfirmed = await confirmAction({
      title: t('unblock.title', { name }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.confirm'),
    });
    if (isConfirmed) {
      mutate(user.id);
    }
  }

  return { confirmUnblock, isPending };
}

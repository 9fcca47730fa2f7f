import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { liftSuspension } from '../services/moderationApi';
import { refreshModerationLists } from './useModerationQueries';

export function useLiftSuspension({ id, displayName: name }: Schema<'UserSummary'>) {
  const { t } = useTranslation('moderation');
  const { mutate, isPending } = useMutation({
    mutationFn: () => liftSuspension(id),
    onSuccess() {
      showToast(t('suspensions.lifted', { name }));
      return refreshModerationLists();
    },
    onError: showErrorToast,
  });

  async function confirmLift() {
    const isConfirmed = await confirmAction({
      title: t('suspensions.liftTitle'),
      message: t('suspensions.liftMessage', { name }),
      confirmLabel: t('suspensions.liftConfirm'),
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { confirmLift, isPending };
}

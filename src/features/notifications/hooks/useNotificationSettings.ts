import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { notificationQueryKeys } from '../services/notificationCache';
import { getNotificationSettings, updateNotificationSettings } from '../services/notificationsApi';

export function useNotificationSettings() {
  const query = useQuery({
    ...persistedQuery,
    queryKey: notificationQueryKeys.settings,
    queryFn: getNotificationSettings,
  });
  const update = useMutation({
    // Each request holds all settings, so they are sent one after another.
    scope: { id: 'notificationSettings' },
    mutationFn: updateNotificationSettings,
    onSuccess: (_, settings) => queryClient.setQueryData(notificationQueryKeys.settings, settings),
    onError: showErrorToast,
  });
  const mutedCategories = (update.isPending ? update.variables : query.data)?.mutedCategories ?? [];

  function setCategoryEnabled(category: Schema<'NotificationCategory'>, isEnabled: boolean) {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    update.mutate({
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return { query, mutedCategories, setCategoryEnabled };
}

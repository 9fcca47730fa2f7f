import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPlatform } from '../../../platform/platform';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { alertPermissionKey, requestAlertPermission } from '../services/alertPermission';

/** Offers to turn alerts on, and leads to the system settings after a refusal. */
export function AlertPermissionCard() {
  const { t } = useTranslation('notifications');
  // With no stale time, the permission is read again on return from the system settings.
  const { data: isGranted } = useQuery({
    queryKey: alertPermissionKey,
    queryFn: () => getPlatform().notifications.hasPermission(),
    staleTime: 0,
  });
  const request = useMutation({ mutationFn: requestAlertPermission });
  const isRefused = request.data === false;

  if (isGranted !== false) {
    return null;
  }
  return (
    <Card className="mb-4 flex-row gap-3">
      <IconTile icon="notifications-off-outline" color="warning" size={44} />
      <View className="flex-1 items-start">
        <Text variant="rowTitle">{t('permission.title')}</Text>
        <Text variant="bodySmall" color="textSecondary" className="mb-3">
          {t('permission.message')}
        </Text>
        <Button
          size="small"
          label={t(isRefused ? 'permission.openSettings' : 'permission.allow')}
          onPress={() =>
            isRefused ? void getPlatform().permissions.openSettings() : request.mutate()
          }
        />
      </View>
    </Card>
  );
}

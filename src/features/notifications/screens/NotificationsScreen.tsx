import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { formatBadgeCount } from '../../../shared/format/numbers';
import { useNow } from '../../../shared/hooks/useNow';
import type { ScreenProps } from '../../../shared/navigation/types';
import { AlertPermissionCard } from '../components/AlertPermissionCard';
import { NotificationRow } from '../components/NotificationRow';
import { useMarkAllRead, useNotificationList } from '../hooks/useNotificationList';
import { useNotificationBadgeCount } from '../hooks/useNotificationBadgeCount';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const query = useNotificationList();
  const unreadCount = useNotificationBadgeCount();
  const markAllRead = useMarkAllRead();
  const now = useNow(60_000);
  const hasUnread = unreadCount > 0 && !markAllRead.isPending;

  const header = (
    <DetailHeader
      title={t('title')}
      subtitle={
        hasUnread ? t('unreadCount', { countText: formatBadgeCount(unreadCount) }) : undefined
      }
      actions={
        <>
          {hasUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('markAllRead')}
              onPress={() => markAllRead.mutate()}
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('AlertSettings')}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isUnread={!item.read && !markAllRead.isPending}
            now={now}
          />
        )}
        gap={6}
        ListHeaderComponent={AlertPermissionCard}
        skeleton={
          <View className="p-3">
            <UserListSkeleton />
          </View>
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}

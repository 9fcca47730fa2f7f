import clsx from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { CountBadge } from '../../../shared/components/CountBadge';
import { Text } from '../../../shared/components/Text';
import { formatBadgeCount } from '../../../shared/format/numbers';
import { toLeftToRightSentence } from '../../../shared/format/textDirection';
import { formatRelativeTime } from '../../../shared/format/time';
import { openNotification } from '../services/openNotification';
import { NotificationIcon } from './NotificationIcon';

interface NotificationRowProps {
  notification: Schema<'Notification'>;
  isUnread: boolean;
  now: number;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isUnread,
  now,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { type, actor, title, body, count, createdAt } = notification;
  const time = formatRelativeTime(createdAt, { now, isShort: true });
  const unreadLabel =
    count > 1 ? t('unreadCount', { countText: formatBadgeCount(count) }) : t('unread');

  return (
    <Pressable
      role="button"
      aria-label={[title, body, time, isUnread && unreadLabel].filter(Boolean).join(', ')}
      onPress={() => openNotification(notification)}
      className={clsx(
        'flex-row gap-3.5 rounded-card p-3 active:bg-elevatedBackground',
        isUnread ? 'bg-cardBackground' : 'bg-transparent',
      )}
    >
      <NotificationIcon type={type} actor={actor} />
      <View className="flex-1 justify-center gap-0.5">
        <Text
          variant="bodyStrong"
          color={isUnread ? 'textPrimary' : 'textSecondary'}
          numberOfLines={3}
        >
          {toLeftToRightSentence(title)}
        </Text>
        {body ? (
          <Text
            variant="bodySmall"
            color={isUnread ? 'textSecondary' : 'textTertiary'}
            numberOfLines={2}
          >
            {body}
          </Text>
        ) : null}
      </View>
      <View className="items-end gap-1.5 pt-0.5">
        <Text variant="meta" color={isUnread ? 'primary' : 'textTertiary'}>
          {time}
        </Text>
        {isUnread && count > 1 && <CountBadge count={count} />}
        {isUnread && count <= 1 && <View className="m-1 h-2.5 w-2.5 rounded-full bg-primary" />}
      </View>
    </Pressable>
  );
});

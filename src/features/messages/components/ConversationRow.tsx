import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { CountBadge } from '../../../shared/components/CountBadge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { formatDay, formatTime } from '../../../shared/format/time';
import { getDisplayName } from '../../../shared/format/users';
import { useConversationPreview } from '../hooks/useConversationPreview';
import type { ConversationListItem } from '../hooks/useConversationList';

interface ConversationRowProps {
  conversation: ConversationListItem;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const preview = useConversationPreview(conversation);
  const { peer, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const name = getDisplayName(peer);
  const time = isToday(lastMessageAt) ? formatTime(lastMessageAt) : formatDay(lastMessageAt);
  const unreadLabels = isUnread ? [t('preview.unread', { count: unreadCount })] : [];

  return (
    <Card
      accessibilityLabel={[name, ...unreadLabels, preview.text, time].join(', ')}
      onPress={() => navigation.navigate('Conversation', { userId: peer.id })}
      className="flex-row items-center gap-3"
    >
      <Avatar user={peer} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="rowTitle" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text
            variant={isUnread ? 'metaStrong' : 'meta'}
            color={isUnread ? 'primary' : 'textTertiary'}
            className="shrink-0"
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          {preview.icon && <Icon name={preview.icon} size={16} color={preview.color} />}
          <Text variant="bodySmall" color={preview.color} numberOfLines={1} className="shrink">
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} className="ml-auto" />
        </View>
      </View>
    </Card>
  );
});

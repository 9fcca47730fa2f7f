import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { formatRelativeTime } from '../../../shared/format/time';
import { getDisplayName } from '../../../shared/format/users';
import type { ColorName } from '../../../shared/theme/tokens';
import { describeOutcome } from '../decisions';

const tiles: Record<Schema<'ModerationActionType'>, { icon: IconName; color: ColorName }> = {
  dismiss: { icon: 'checkmark', color: 'primary' },
  remove: { icon: 'trash', color: 'warning' },
  suspend: { icon: 'ban', color: 'destructive' },
  removeAndSuspend: { icon: 'ban', color: 'destructive' },
  liftSuspension: { icon: 'lock-open', color: 'accentTeal' },
};

interface ModerationActionRowProps {
  action: Schema<'ModerationAction'>;
  /** Omits the affected user's name, for a list about one user. */
  isUserHidden?: boolean;
}

export function ModerationActionRow({ action, isUserHidden = false }: ModerationActionRowProps) {
  const { t } = useTranslation(['moderation', 'safety']);
  const outcome = describeOutcome(action);
  const facts = [
    action.reason && t(`safety:reasons.${action.reason}`),
    t('auditLog.byModerator', { name: getDisplayName(action.moderator) }),
  ];

  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile {...tiles[action.type]} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="bodyStrong" numberOfLines={isUserHidden ? 2 : 1} className="shrink">
            {isUserHidden ? outcome : getDisplayName(action.user)}
          </Text>
          <Text variant="meta">{formatRelativeTime(action.createdAt)}</Text>
        </View>
        {!isUserHidden && (
          <Text variant="bodySmall" color="textSecondary">
            {outcome}
          </Text>
        )}
        <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  );
}

import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../../shared/api/schema';
import { Icon } from '../../../../shared/components/Icon';
import { Text } from '../../../../shared/components/Text';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { getPercentage } from '../../polls';
import type { Poll } from '../../types';

interface PollOptionRowProps {
  poll: Poll;
  option: Schema<'PollOption'>;
  isSelected: boolean;
  isClosed: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const controls = {
  single: { role: 'radio', selectedIcon: 'checkmark-circle', icon: 'ellipse-outline' },
  multi: { role: 'checkbox', selectedIcon: 'checkbox', icon: 'square-outline' },
} as const;

export function PollOptionRow({
  poll,
  option,
  isSelected,
  isClosed,
  isDisabled,
  onPress,
}: PollOptionRowProps) {
  const { t } = useTranslation('forum');
  const { text, voteCount } = option;
  const { role, selectedIcon, icon } = controls[poll.mode];
  const percentage = getPercentage(voteCount, poll.voterCount);
  const isWinner = isClosed && poll.options.every((other) => other.voteCount <= voteCount);
  const isEmphasized = isClosed ? isWinner : isSelected;

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={t('poll.optionLabel', { text, count: voteCount, percentage })}
      disabled={isDisabled}
      onPress={onPress}
      className="overflow-hidden rounded-row bg-white/[0.04] active:opacity-70"
    >
      <View
        className={clsx(
          'absolute inset-y-0',
          isEmphasized ? 'bg-primaryStrong/40' : 'bg-white/[0.08]',
        )}
        style={{ width: `${percentage}%` }}
      />
      <View className="min-h-11 flex-row items-center gap-2.5 px-3 py-2">
        {(isSelected || !isClosed) && (
          <Icon
            name={isSelected ? selectedIcon : icon}
            color={isSelected ? 'primary' : 'textTertiary'}
          />
        )}
        <Text className="flex-1">{text}</Text>
        <Text variant="meta" color="textSecondary">
          {formatCompactCount(voteCount)}
        </Text>
        <Text variant="bodyStrong" className="min-w-11 text-right">
          {t('poll.percentage', { percentage })}
        </Text>
      </View>
    </Pressable>
  );
}

import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Icon } from '../../../shared/components/Icon';
import { Tag } from '../../../shared/components/Tag';
import { Text } from '../../../shared/components/Text';
import { RankBadge } from '../../../shared/components/users/RankBadge';
import { formatNumber } from '../../../shared/format/numbers';
import { getTierName } from '../getTierName';

export function TierRow({ tier, minPoints, ownTier }: Schema<'RankTier'> & { ownTier: number }) {
  const { t } = useTranslation('ranks');
  const isCurrent = tier === ownTier;

  return (
    <View
      accessible
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded-row px-3',
        isCurrent && 'bg-highlightBackground',
      )}
    >
      <RankBadge tier={tier} size={28} />
      <View className="flex-1 flex-row items-center gap-2">
        <Text variant="bodyStrong" numberOfLines={1} className="shrink">
          {getTierName(tier)}
        </Text>
        {isCurrent && <Tag label={t('tiers.current')} color="textPrimary" />}
        {tier < ownTier && <Icon name="checkmark" size={16} color="textTertiary" />}
      </View>
      <Text variant="bodySmall" color={isCurrent ? 'textPrimary' : 'textTertiary'}>
        {t('points', { points: formatNumber(minPoints) })}
      </Text>
    </View>
  );
}

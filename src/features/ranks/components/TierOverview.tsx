import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { QueryView } from '../../../shared/components/states/QueryView';
import { CardListSkeleton } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import { useAccount } from '../../../shared/session/sessionStore';
import { useRankRules } from '../hooks/useRankRules';
import { reasonStyles } from '../reasonStyles';
import { RankCard } from './RankCard';
import { TierRow } from './TierRow';

function AwardTile({ reason, amount }: Schema<'PointAward'>) {
  const { t } = useTranslation('ranks');
  return (
    <Card isPadded={false} className="grow basis-2/5 flex-row items-center gap-2.5 p-3">
      <IconTile size={38} {...reasonStyles[reason]} />
      <View accessible className="flex-1">
        <Text variant="rowTitle" color="rewardAccent">{`+${amount}`}</Text>
        <Text variant="meta" color="textSecondary">
          {t(`earning.${reason}`)}
        </Text>
      </View>
    </Card>
  );
}

/** The user's own rank, how points are earned, and every tier. */
export function TierOverview() {
  const { t } = useTranslation('ranks');
  const { points, rankTier } = useAccount();
  const query = useRankRules();

  return (
    <QueryView query={query} skeleton={<CardListSkeleton />}>
      {({ tiers, awards }) => (
        <ScrollContent className="gap-5">
          <RankCard
            tier={rankTier}
            points={points}
            tierMinPoints={tiers.find(({ tier }) => tier === rankTier)?.minPoints ?? 0}
            nextTierMinPoints={tiers.find(({ tier }) => tier === rankTier + 1)?.minPoints}
          />
          <Section title={t('earning.title')}>
            <View className="flex-row flex-wrap gap-2.5">
              {awards.map((award) => (
                <AwardTile key={award.reason} {...award} />
              ))}
            </View>
            <Text variant="meta">{t('earning.note')}</Text>
          </Section>
          <Section title={t('tiers.title', { count: tiers.length })}>
            <Card isPadded={false} className="p-1.5">
              {tiers.map((tier) => (
                <TierRow key={tier.tier} {...tier} ownTier={rankTier} />
              ))}
            </Card>
          </Section>
        </ScrollContent>
      )}
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { QueryView } from '../../../shared/components/states/QueryView';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useAccountId } from '../../../shared/session/sessionStore';
import { gradients } from '../../../shared/theme/tokens';
import { TrophyGrid } from '../components/TrophyGrid';
import { useTrophies } from '../hooks/useTrophies';

const skeleton = (
  <SkeletonGroup count={4}>
    <View className="flex-row gap-2.5">
      <Skeleton className="h-40 flex-1 rounded-card" />
      <Skeleton className="h-40 flex-1 rounded-card" />
    </View>
  </SkeletonGroup>
);

interface SummaryProps {
  awardedCount: number;
  totalCount: number;
  hint: string;
}

function Summary({ awardedCount, totalCount, hint }: SummaryProps) {
  const { t } = useTranslation('ranks');
  const title = t('trophies.progress', { awardedCount, totalCount });
  return (
    <Card className="flex-row items-center gap-3.5">
      <IconTile icon="trophy" color="rewardAccent" />
      <View className="flex-1 gap-1.5">
        <Text variant="rowTitle">{title}</Text>
        <ProgressBar label={title} progress={awardedCount / totalCount} colors={gradients.reward} />
        <Text variant="meta">{awardedCount < totalCount ? hint : t('trophies.completeHint')}</Text>
      </View>
    </Card>
  );
}

export function TrophiesScreen({ route }: ScreenProps<'Trophies'>) {
  const { t } = useTranslation('ranks');
  const accountId = useAccountId();
  const userId = route.params?.userId ?? accountId;
  const isOwn = userId === accountId;
  const query = useTrophies(userId);
  const subtitle = isOwn ? undefined : query.data?.owner.displayName;

  return (
    <Screen header={<DetailHeader title={t('trophies.title')} subtitle={subtitle} />}>
      <QueryView query={query} skeleton={skeleton}>
        {({ items }) => {
          const awarded = items.filter((trophy) => trophy.awardedAt);
          const locked = items.filter((trophy) => !trophy.awardedAt);
          return (
            <ScrollContent onRefresh={query.refetch} className="gap-5">
              <Summary
                awardedCount={awarded.length}
                totalCount={items.length}
                hint={t(isOwn ? 'trophies.ownHint' : 'trophies.otherHint')}
              />
              <TrophyGrid title={t('trophies.awarded')} trophies={awarded} />
              <TrophyGrid title={t('trophies.locked')} trophies={locked} />
            </ScrollContent>
          );
        }}
      </QueryView>
    </Screen>
  );
}

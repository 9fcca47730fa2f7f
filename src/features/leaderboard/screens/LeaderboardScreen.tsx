import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { IconButton } from '../../../shared/components/IconButton';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { QueryList } from '../../../shared/components/lists/QueryList';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import {
  AuthorSkeleton,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components/states/Skeleton';
import type { ScreenProps } from '../../../shared/navigation/types';
import { BreakdownSheet } from '../components/BreakdownSheet';
import { LeaderboardRow } from '../components/LeaderboardRow';
import { OwnStandingRow } from '../components/OwnStandingRow';
import { Podium, podiumSize } from '../components/Podium';
import { useLeaderboard } from '../hooks/useLeaderboard';

const periods = ['week', 'allTime'] as const;

const skeleton = (
  <SkeletonGroup>
    <View className="flex-row items-end gap-3 pb-2 pt-8">
      <Skeleton className="h-36 flex-1 rounded-card" />
      <Skeleton className="h-48 flex-1 rounded-card" />
      <Skeleton className="h-28 flex-1 rounded-card" />
    </View>
    {Array.from({ length: 5 }, (_, index) => (
      <AuthorSkeleton key={index} />
    ))}
  </SkeletonGroup>
);

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>) {
  const { t } = useTranslation('leaderboard');
  const [period, setPeriod] = useState<Schema<'LeaderboardPeriod'>>('week');
  const query = useLeaderboard(period);
  const leaderboard = query.data;
  const entries = leaderboard?.entries ?? [];

  function showBreakdown() {
    if (leaderboard) {
      showSheet(<BreakdownSheet period={period} leaderboard={leaderboard} />);
    }
  }

  const infoButton = (
    <IconButton
      icon="information-circle-outline"
      label={t('breakdown.open')}
      isDisabled={!leaderboard}
      onPress={showBreakdown}
    />
  );
  const emptyState = (
    <EmptyState
      icon="podium-outline"
      iconColor="rewardAccent"
      title={t(`empty.${period}Title`)}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Forum' }, { pop: true }),
      }}
    />
  );

  return (
    <Screen
      header={<DetailHeader title={t('title')} actions={infoButton} />}
      footer={
        leaderboard && (
          <BottomBar>
            <OwnStandingRow standing={leaderboard.own} onPress={showBreakdown} />
          </BottomBar>
        )
      }
    >
      <SegmentedControl
        label={t('periods.label')}
        options={periods.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
        className="mx-gutter mb-2"
      />
      <QueryList
        key={period}
        query={query}
        items={entries.slice(podiumSize)}
        gap={0}
        ListHeaderComponent={entries.length > 0 ? <Podium entries={entries} /> : null}
        keyExtractor={(entry) => entry.user.id}
        renderItem={({ item }) => <LeaderboardRow {...item} />}
        skeleton={skeleton}
        empty={entries.length === 0 && emptyState}
      />
    </Screen>
  );
}

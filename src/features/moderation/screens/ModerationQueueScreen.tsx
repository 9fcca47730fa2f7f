import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { Schema } from '../../../shared/api/schema';
import { ChipRow } from '../../../shared/components/ChipRow';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { reportReasons } from '../../safety/reportReasons';
import { QueueCard } from '../components/QueueCard';
import { QueueSkeleton } from '../components/QueueSkeleton';
import { RestrictedState } from '../components/RestrictedState';
import {
  refreshModerationLists,
  useModerationQueue,
  useOpenReportCount,
} from '../hooks/useModerationQueries';

export function ModerationQueueScreen({ navigation }: ScreenProps<'ModerationQueue'>) {
  const { t } = useTranslation(['moderation', 'safety']);
  const [reason, setReason] = useState<Schema<'ReportReason'>>();
  const queue = useModerationQueue(reason);
  const count = useOpenReportCount();

  if (hasErrorCode(queue.error, 'forbidden')) {
    return (
      <Screen header={<DetailHeader />}>
        <RestrictedState />
      </Screen>
    );
  }

  const header = (
    <DetailHeader
      title={t('queue.title')}
      subtitle={count === undefined ? undefined : t('queue.openReportCount', { count })}
      actions={
        <>
          <IconButton
            icon="ban-outline"
            label={t('suspensions.title')}
            onPress={() => navigation.navigate('Suspensions')}
          />
          <IconButton
            icon="time-outline"
            label={t('auditLog.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </>
      }
    />
  );

  const emptyState = reason ? (
    <EmptyState
      icon="funnel-outline"
      title={t('queue.filteredEmptyTitle', { reason: t(`safety:reasons.${reason}`) })}
      message={t('queue.filteredEmptyMessage')}
      action={{
        variant: 'secondary',
        label: t('queue.showAll'),
        onPress: () => setReason(undefined),
      }}
    />
  ) : (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('queue.emptyTitle')}
      message={t('queue.emptyMessage')}
    />
  );

  return (
    <Screen header={header}>
      <ChipRow
        label={t('queue.filterLabel')}
        options={[
          { value: undefined, label: t('queue.allReasons') },
          ...reportReasons.map((value) => ({ value, label: t(`safety:reasons.${value}`) })),
        ]}
        value={reason}
        onChange={setReason}
        className="mb-2"
      />
      <PagedList
        key={reason}
        query={queue}
        items={queue.data}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          // The key keeps a pending decision from moving to another entry with a recycled row.
          <QueueCard
            key={item.id}
            entry={item}
            onOpen={() => navigation.navigate('ReportDetail', { reportId: item.id, reason })}
          />
        )}
        onRefresh={refreshModerationLists}
        skeleton={<QueueSkeleton />}
        empty={emptyState}
      />
    </Screen>
  );
}

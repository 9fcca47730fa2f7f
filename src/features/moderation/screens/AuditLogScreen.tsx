import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { CardListSkeleton } from '../../../shared/components/states/Skeleton';
import { useOpenProfile } from '../../../shared/navigation/useOpenProfile';
import { ModerationActionRow } from '../components/ModerationActionRow';
import { RestrictedState } from '../components/RestrictedState';
import { useAuditLog } from '../hooks/useModerationQueries';

export function AuditLogScreen() {
  const { t } = useTranslation('moderation');
  const openProfile = useOpenProfile();
  const query = useAuditLog();

  return (
    <Screen header={<DetailHeader title={t('auditLog.title')} subtitle={t('auditLog.subtitle')} />}>
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={(action) => action.id}
        renderItem={({ item }) => (
          <Card onPress={item.user.isDeleted ? undefined : () => openProfile(item.user.id)}>
            <ModerationActionRow action={item} />
          </Card>
        )}
        skeleton={<CardListSkeleton />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('auditLog.emptyTitle')}
            message={t('auditLog.emptyMessage')}
          />
        }
        unavailable={<RestrictedState />}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { CardListSkeleton } from '../../../shared/components/states/Skeleton';
import { UserRow } from '../../../shared/components/users/UserRow';
import { formatDate } from '../../../shared/format/time';
import { RestrictedState } from '../components/RestrictedState';
import { useLiftSuspension } from '../hooks/useLiftSuspension';
import { useSuspensions } from '../hooks/useModerationQueries';

function SuspensionRow({ suspension }: { suspension: Schema<'Suspension'> }) {
  const { t } = useTranslation('moderation');
  const { user, suspendedUntil } = suspension;
  const { confirmLift, isPending } = useLiftSuspension(user);

  return (
    <UserRow
      user={user}
      avatarSize={44}
      subtitle={
        suspendedUntil
          ? t('suspensions.until', { date: formatDate(suspendedUntil) })
          : t('suspensions.permanent')
      }
      subtitleColor={suspendedUntil ? 'warning' : 'destructive'}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('suspensions.lift')}
          accessibilityLabel={t('suspensions.liftLabel', { name: user.displayName })}
          isBusy={isPending}
          onPress={() => void confirmLift()}
          className="min-w-[72px]"
        />
      }
    />
  );
}

export function SuspensionsScreen() {
  const { t } = useTranslation('moderation');
  const query = useSuspensions();

  return (
    <Screen
      header={<DetailHeader title={t('suspensions.title')} subtitle={t('suspensions.subtitle')} />}
    >
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <Card>
            <SuspensionRow key={item.user.id} suspension={item} />
          </Card>
        )}
        skeleton={<CardListSkeleton count={4} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('suspensions.emptyTitle')}
            message={t('suspensions.emptyMessage')}
          />
        }
        unavailable={<RestrictedState />}
      />
    </Screen>
  );
}

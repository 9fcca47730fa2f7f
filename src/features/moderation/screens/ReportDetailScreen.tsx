import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { QueryView } from '../../../shared/components/states/QueryView';
import { CardListSkeleton } from '../../../shared/components/states/Skeleton';
import { LiveTag } from '../../../shared/components/Tag';
import { formatRelativeTime } from '../../../shared/format/time';
import type { ScreenProps } from '../../../shared/navigation/types';
import { ModerationActionRow } from '../components/ModerationActionRow';
import { DecisionButtons } from '../components/DecisionButtons';
import { ReportedAuthor } from '../components/ReportedAuthor';
import { ReportEvidence } from '../components/ReportEvidence';
import { ReportList } from '../components/ReportList';
import { RestrictedState } from '../components/RestrictedState';
import { findNextReportId } from '../decisions';
import {
  removeFromQueue,
  useModerationQueue,
  useReportDetail,
} from '../hooks/useModerationQueries';

function ReportSections({ detail }: { detail: Schema<'ReportDetail'> }) {
  const { t } = useTranslation('moderation');
  return (
    <View className="gap-5">
      <ReportedAuthor entry={detail.entry} />
      <ReportEvidence detail={detail} />
      <ReportList detail={detail} />
      {detail.earlierActions.length > 0 && (
        <Section title={t('detail.earlierActions')}>
          <Card className="gap-4">
            {detail.earlierActions.map((action) => (
              <ModerationActionRow key={action.id} action={action} isUserHidden />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}

export function ReportDetailScreen({ navigation, route }: ScreenProps<'ReportDetail'>) {
  const { t } = useTranslation('moderation');
  const { reportId, reason } = route.params;
  const query = useReportDetail(reportId);
  const nextReportId = findNextReportId(useModerationQueue(reason).data ?? [], reportId);

  function openNextReport() {
    if (nextReportId) {
      navigation.replace('ReportDetail', { reportId: nextReportId, reason });
    } else {
      navigation.popTo('ModerationQueue');
    }
  }

  const isHandled = hasErrorCode(query.error, 'reportAlreadyHandled');
  useEffect(() => {
    if (isHandled) {
      removeFromQueue(reportId);
    }
  }, [isHandled, reportId]);

  if (isHandled) {
    return (
      <Screen header={<DetailHeader title={t('detail.title')} />}>
        <ScrollContent>
          <EmptyState
            icon="checkmark-done-outline"
            title={t('detail.handledTitle')}
            message={t('detail.handledMessage')}
            action={{
              label: t(nextReportId ? 'detail.nextReport' : 'detail.backToQueue'),
              onPress: openNextReport,
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const entry = query.data?.entry;
  const header = entry ? (
    <DetailHeader
      title={t('detail.titleWithNoun', { noun: t(`targetNouns.${entry.targetType}`) })}
      subtitle={`${t('reportCount', { count: entry.reportCount })} · ${formatRelativeTime(entry.createdAt)}`}
      actions={entry.isLiveRoom && <LiveTag />}
    />
  ) : (
    <DetailHeader title={t('detail.title')} />
  );
  const footer = entry && (
    <BottomBar>
      <DecisionButtons
        entry={entry}
        size="large"
        isRemovable={query.data?.current !== undefined}
        onClosed={openNextReport}
      />
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView
        query={query}
        skeleton={<CardListSkeleton count={3} />}
        unavailable={<RestrictedState />}
      >
        {(detail) => (
          <ScrollContent onRefresh={query.refetch}>
            <ReportSections detail={detail} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

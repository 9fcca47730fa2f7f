import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { formatRelativeTime } from '../../../shared/format/time';
import { isSameContent } from '../isSameContent';
import { ReasonTags } from './ReasonTags';
import { ReportedContent } from './ReportedContent';

/** The reason and note of each report, and its snapshot if that differs from the one before. */
export function ReportList({ detail: { entry, reports } }: { detail: Schema<'ReportDetail'> }) {
  const { t } = useTranslation('moderation');
  const unlistedCount = entry.reportCount - reports.length;

  return (
    <Section title={t('detail.reports')}>
      <Card className="gap-3">
        {reports.map((report, index) => (
          <View
            key={report.id}
            className={clsx('gap-2', index > 0 && 'border-t border-controlBackground pt-3')}
          >
            <View className="flex-row items-center justify-between gap-2">
              <ReasonTags reasons={[report.reason]} />
              <Text variant="meta">{formatRelativeTime(report.createdAt)}</Text>
            </View>
            {report.note ? <Text color="textSecondary">{report.note}</Text> : null}
            {!isSameContent(report.snapshot, (reports[index - 1] ?? entry).snapshot) && (
              <>
                <Text variant="meta">{t('detail.differentSnapshot')}</Text>
                <ReportedContent content={report.snapshot} />
              </>
            )}
          </View>
        ))}
        {unlistedCount > 0 && (
          <Text variant="meta">{t('detail.moreReports', { count: unlistedCount })}</Text>
        )}
      </Card>
    </Section>
  );
}

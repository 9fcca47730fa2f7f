import { useTranslation } from 'react-i18next';
import { Tag } from '../../../../shared/components/Tag';
import { formatDayAndTime } from '../../../../shared/format/time';
import { useNow } from '../../../../shared/hooks/useNow';

export function StartTimeTag({ scheduledAt = '' }: { scheduledAt?: string }) {
  const { t } = useTranslation('rooms');
  const now = useNow(30_000);
  if (Date.parse(scheduledAt) > now) {
    return (
      <Tag icon="time-outline" color="accentViolet" label={formatDayAndTime(scheduledAt, now)} />
    );
  }
  return <Tag icon="time-outline" color="warning" label={t('scheduled.overdue')} />;
}

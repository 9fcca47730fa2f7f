import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { Tag } from '../../../shared/components/Tag';

export function ReasonTags({ reasons }: { reasons: Schema<'ReportReason'>[] }) {
  const { t } = useTranslation('safety');
  return reasons.map((reason) => (
    <Tag key={reason} label={t(`reasons.${reason}`)} color="destructive" />
  ));
}

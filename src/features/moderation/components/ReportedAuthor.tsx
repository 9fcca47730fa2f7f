import { useTranslation } from 'react-i18next';
import { UserRow } from '../../../shared/components/users/UserRow';
import type { QueueEntry } from '../decisions';

export function ReportedAuthor({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('moderation');
  const { author, earlierActionCount } = entry;
  return (
    <UserRow
      user={author}
      subtitle={t('earlierActionCount', { count: earlierActionCount })}
      subtitleColor={earlierActionCount > 0 ? 'warning' : undefined}
    />
  );
}

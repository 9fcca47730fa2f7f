import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/Icon';
import { UserRow } from '../../../shared/components/users/UserRow';
import type { QueueEntry } from '../decisions';

interface ReportedAuthorProps {
  entry: QueueEntry;
  /** False inside another button. */
  opensProfile: boolean;
}

export function ReportedAuthor({ entry, opensProfile }: ReportedAuthorProps) {
  const { t } = useTranslation('moderation');
  const { author, earlierActionCount } = entry;
  return (
    <UserRow
      user={author}
      subtitle={t('earlierActionCount', { count: earlierActionCount })}
      subtitleColor={earlierActionCount > 0 ? 'warning' : undefined}
      onPress={opensProfile ? undefined : null}
      trailing={!opensProfile && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';

/** For a member who follows a link here, and for a moderator whose role was revoked. */
export function RestrictedState() {
  const { t } = useTranslation('moderation');
  return (
    <UnavailableState
      icon="lock-closed-outline"
      title={t('restricted.title')}
      message={t('restricted.message')}
    />
  );
}

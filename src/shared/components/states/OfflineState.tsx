import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../offline/useIsOnline';
import { Notice } from '../Notice';
import { EmptyState } from './EmptyState';

/** Replaces content that needs the network. */
export function OfflineState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      iconColor="warning"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
    />
  );
}

/** Goes above saved content. Renders nothing while the device is online. */
export function OfflineNotice({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      message={message ?? t('states.offlineNotice')}
      className="mx-gutter mb-3 bg-background"
    />
  );
}

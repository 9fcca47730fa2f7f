import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../../platform/platform';
import type { Schema } from '../../../shared/api/schema';
import { IconButton } from '../../../shared/components/IconButton';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { createLinkUrl } from '../../../shared/navigation/openRoute';

/** The menu of another user's profile. */
export function ProfileMenuButton({ user }: { user: Schema<'UserSummary'> }) {
  const { t } = useTranslation(['profile', 'common']);

  function shareProfile() {
    getPlatform().share.shareText(createLinkUrl(`/users/${user.id}`)).catch(showErrorToast);
  }

  function openMenu() {
    showMenu({
      title: user.displayName,
      items: [{ label: t('actions.share'), icon: 'share-outline', onPress: shareProfile }],
    });
  }

  return (
    <IconButton icon="ellipsis-horizontal" label={t('common:actions.more')} onPress={openMenu} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../../platform/platform';
import type { Schema } from '../../../shared/api/schema';
import { IconButton } from '../../../shared/components/IconButton';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { createLinkUrl } from '../../../shared/navigation/openRoute';
import { showReportSheet } from '../../safety/components/showReportSheet';
import { confirmBlock } from '../../safety/services/confirmBlock';

/** The menu of another user's profile. */
export function ProfileMenuButton({ user }: { user: Schema<'UserSummary'> }) {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();

  function shareProfile() {
    getPlatform()
      .share.shareText(createLinkUrl(`/users/${user.id}`))
      .catch(showErrorToast);
  }

  async function blockUser() {
    if (await confirmBlock(user)) {
      navigation.goBack();
    }
  }

  function openMenu() {
    showMenu({
      title: user.displayName,
      items: [
        { label: t('actions.share'), icon: 'share-outline', onPress: shareProfile },
        {
          label: t('actions.report'),
          icon: 'flag-outline',
          onPress: () => showReportSheet({ type: 'user', id: user.id }),
        },
        {
          label: t('actions.block'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => void blockUser(),
        },
      ],
    });
  }

  return (
    <IconButton icon="ellipsis-horizontal" label={t('common:actions.more')} onPress={openMenu} />
  );
}

import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { IconButton } from '../../../shared/components/IconButton';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { shareLink } from '../../../shared/sharing/shareLink';
import { createBlockItem } from '../../safety/components/createBlockItem';
import { createReportItem } from '../../safety/components/createReportItem';

/** The menu of another user's profile. */
export function ProfileMenuButton({ user }: { user: Schema<'UserSummary'> }) {
  const { t } = useTranslation(['profile', 'common']);
  const closeScreen = useCloseScreen();

  function openMenu() {
    showMenu({
      title: user.displayName,
      items: [
        {
          label: t('actions.share'),
          icon: 'share-outline',
          onPress: () => shareLink(`/users/${user.id}`),
        },
        createReportItem(t('actions.report'), { type: 'user', id: user.id }),
        createBlockItem(user, closeScreen),
      ],
    });
  }

  return (
    <IconButton icon="ellipsis-horizontal" label={t('common:actions.more')} onPress={openMenu} />
  );
}

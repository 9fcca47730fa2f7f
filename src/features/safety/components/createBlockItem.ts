import { t } from 'i18next';
import type { Schema } from '../../../shared/api/schema';
import type { MenuItem } from '../../../shared/components/sheet/showMenu';
import { confirmBlock } from '../services/confirmBlock';

/** The menu item that asks whether to block `user`. `onBlocked` runs once the block is stored. */
export function createBlockItem(user: Schema<'UserSummary'>, onBlocked?: () => void): MenuItem {
  return {
    label: t('safety:block.confirm'),
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => void confirmBlock(user).then((isBlocked) => isBlocked && onBlocked?.()),
  };
}

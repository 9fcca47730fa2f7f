import { t } from 'i18next';
import { confirmAction } from '../components/sheet/confirmAction';
import { discardWrite } from './writeQueue';

export async function confirmDiscardWrite(id: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('offline:discardTitle'),
    message: t('offline:discardMessage'),
    confirmLabel: t('common:actions.discard'),
    isDestructive: true,
  });
  if (isConfirmed) {
    discardWrite(id);
  }
}

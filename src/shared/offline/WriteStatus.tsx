import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { confirmDiscardWrite } from './confirmDiscardWrite';
import { useIsOnline } from './useIsOnline';
import { removeWrite, retryWrite } from './writeQueue';
import type { QueuedWrite } from './writeType';

interface WriteStatusProps {
  write: QueuedWrite;
  /** Puts the write's text and photos back into a composer. The write then leaves the queue. */
  onEdit?: () => void;
  align?: 'start' | 'end';
}

const statusStyles = {
  pending: { icon: 'time-outline', color: 'textTertiary' },
  delayed: { icon: 'time-outline', color: 'warning' },
  rejected: { icon: 'alert-circle', color: 'destructive' },
} as const;

/** The state of an unsent write, with the reason and the actions of one that failed. */
export function WriteStatus({ write, onEdit, align = 'start' }: WriteStatusProps) {
  const { t } = useTranslation(['offline', 'common']);
  const isOnline = useIsOnline();
  const { status, reason = '' } = write;
  const { icon, color } = statusStyles[status];
  const pendingText = t(isOnline ? 'sending' : 'waitingForNetwork');

  function editWrite() {
    onEdit?.();
    removeWrite(write.id);
  }

  return (
    <View className={clsx('gap-2', align === 'end' ? 'items-end' : 'items-start')}>
      <View aria-live="polite" className="max-w-full flex-row gap-1">
        <View className="pt-0.5">
          <Icon name={icon} size={14} color={color} />
        </View>
        <Text variant="meta" color={color} className="shrink">
          {status === 'pending' ? pendingText : t(status, { reason })}
        </Text>
      </View>
      {status !== 'pending' && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="small"
            label={t('common:actions.retry')}
            onPress={() => retryWrite(write.id)}
          />
          {status === 'rejected' && onEdit && (
            <Button
              variant="secondary"
              size="small"
              label={t('common:actions.edit')}
              onPress={editWrite}
            />
          )}
          <Button
            variant="destructive"
            size="small"
            label={t('common:actions.discard')}
            onPress={() => void confirmDiscardWrite(write.id)}
          />
        </View>
      )}
    </View>
  );
}

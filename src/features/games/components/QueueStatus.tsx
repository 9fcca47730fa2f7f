import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { formatCountdown } from '../../../shared/format/time';
import { useNow } from '../../../shared/hooks/useNow';
import { toDeviceTime } from '../../../shared/realtime/serverClock';
import { colors } from '../../../shared/theme/tokens';
import { useLeaveQueue } from '../hooks/useGameCommands';

export function QueueStatus({ entry }: { entry: Schema<'GameQueueEntry'> }) {
  const { t } = useTranslation('games');
  const leave = useLeaveQueue();
  const elapsedSeconds = (useNow(1000) - toDeviceTime(entry.joinedAt)) / 1000;

  return (
    <View className="flex-1 flex-row items-center gap-3 rounded-row bg-backgroundInset/70 py-2.5 pl-3.5 pr-2.5">
      <View aria-hidden className="items-center gap-1">
        <ActivityIndicator color={colors.primary} />
        <Text variant="caption" color="primary" style={{ fontVariant: ['tabular-nums'] }}>
          {formatCountdown(elapsedSeconds)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" color="primary">
          {t('queue.title')}
        </Text>
        <Text variant="meta">{t('queue.hint')}</Text>
      </View>
      <IconButton
        icon="close"
        label={t('queue.leave')}
        isDisabled={leave.isPending}
        onPress={() => leave.mutate()}
      />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../../shared/api/schema';
import { Card } from '../../../../shared/components/Card';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { Text } from '../../../../shared/components/Text';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { formatDuration, formatIntervalStart } from '../../highlights';
import type { TopicHighlights } from '../../types';
import { PeakMarker } from './PeakMarker';

interface HighlightCardProps {
  highlights: TopicHighlights;
  entry: Schema<'HighlightEntry'>;
  number: number;
  onPress: () => void;
}

export function HighlightCard({ highlights, entry, number, onPress }: HighlightCardProps) {
  const { t } = useTranslation('forum');
  const { reply, peak } = entry;

  return (
    <Card onPress={onPress} isPadded={false} className="gap-2.5 px-4 pb-2 pt-4">
      {peak && (
        <View className="flex-row items-center gap-2.5">
          <PeakMarker number={number} />
          <Text variant="rowTitle">{formatIntervalStart(highlights, peak.busiestIndex)}</Text>
          <Text variant="meta" className="flex-1 text-right">
            {t('highlights.burst', {
              count: peak.replyCount,
              duration: formatDuration(
                (peak.lastIndex - peak.firstIndex + 1) * highlights.intervalSeconds,
              ),
            })}
          </Text>
        </View>
      )}
      <Text numberOfLines={8}>{reply.body}</Text>
      <UserRow
        user={reply.author}
        avatarSize={26}
        onPress={null}
        className="-mt-1.5"
        trailing={
          <IconLabel
            icon="arrow-up"
            color="primary"
            text={formatCompactCount(reply.upvotes)}
            label={t('post.upvoteCount', { count: reply.upvotes })}
          />
        }
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../../shared/api/schema';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { Text } from '../../../../shared/components/Text';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { formatDuration, formatIntervalStart } from '../../highlights';
import type { TopicHighlights } from '../../types';
import { PostPreviewCard } from '../PostPreviewCard';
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
    <PostPreviewCard
      user={reply.author}
      trailing={
        <IconLabel
          icon="arrow-up"
          color="primary"
          text={formatCompactCount(reply.upvotes)}
          label={t('post.upvoteCount', { count: reply.upvotes })}
        />
      }
      onPress={onPress}
    >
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
    </PostPreviewCard>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../../../shared/components/Card';
import { PressableScale } from '../../../../shared/components/PressableScale';
import { Text } from '../../../../shared/components/Text';
import { colors } from '../../../../shared/theme/tokens';
import { formatIntervalStart } from '../../highlights';
import type { TopicHighlights } from '../../types';
import { PeakMarker } from './PeakMarker';

interface ReplyChartProps {
  highlights: TopicHighlights;
  onSelect: (sequence: number) => void;
}

const chartHeight = 150;
/** The touch target of a peak, which also is the room that the tallest bar leaves above it. */
const markerSize = 44;
const minBarHeight = 2;
const maxBarWidth = 14;

export function ReplyChart({ highlights, onSelect }: ReplyChartProps) {
  const { t } = useTranslation('forum');
  const [width, setWidth] = useState(0);
  const { replyCounts } = highlights;
  const peaks = highlights.entries.flatMap(({ peak, reply }) => (peak ? [{ ...peak, reply }] : []));
  const maxCount = Math.max(1, ...replyCounts);
  const step = width / replyCounts.length;
  const barWidth = Math.min(step * 0.7, maxBarWidth);

  const getCenter = (index: number) => (index + 0.5) * step;
  const getBarHeight = (index: number) =>
    Math.max(minBarHeight, ((replyCounts[index] ?? 0) / maxCount) * (chartHeight - markerSize));
  const isInPeak = (index: number) =>
    peaks.some(({ firstIndex, lastIndex }) => firstIndex <= index && index <= lastIndex);
  const start = formatIntervalStart(highlights, 0);
  const middle = formatIntervalStart(highlights, replyCounts.length / 2);
  const end = formatIntervalStart(highlights, replyCounts.length);

  return (
    <Card className="gap-1">
      <Text variant="sectionLabel">{t('highlights.chartTitle')}</Text>
      <Text variant="heading">{t('highlights.peakCount', { count: peaks.length })}</Text>
      <View
        style={{ height: chartHeight }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View accessible role="img" aria-label={t('highlights.chartLabel', { start, end })}>
          <Svg width={width} height={chartHeight}>
            {replyCounts.map((_, index) => (
              <Rect
                key={index}
                x={getCenter(index) - barWidth / 2}
                y={chartHeight - getBarHeight(index)}
                width={barWidth}
                height={getBarHeight(index)}
                rx={Math.min(barWidth / 2, 3)}
                fill={isInPeak(index) ? colors.primary : colors.handle}
              />
            ))}
          </Svg>
        </View>
        {peaks.map(({ busiestIndex, reply }, index) => (
          <PressableScale
            key={reply.id}
            aria-label={t('highlights.peakLabel', {
              number: index + 1,
              time: formatIntervalStart(highlights, busiestIndex),
            })}
            onPress={() => onSelect(reply.sequence)}
            className="absolute bottom-0 items-center pt-3.5"
            style={{
              left: getCenter(busiestIndex) - markerSize / 2,
              width: markerSize,
              height: getBarHeight(busiestIndex) + markerSize,
            }}
          >
            <PeakMarker number={index + 1} />
          </PressableScale>
        ))}
      </View>
      <View aria-hidden className="mt-1 flex-row justify-between">
        <Text variant="caption">{start}</Text>
        <Text variant="caption">{middle}</Text>
        <Text variant="caption">{end}</Text>
      </View>
    </Card>
  );
}

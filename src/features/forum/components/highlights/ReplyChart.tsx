import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { PressableScale } from '../../../../shared/components/PressableScale';
import { Text } from '../../../../shared/components/Text';
import { formatIntervalStart, smoothCounts } from '../../highlights';
import type { TopicHighlights } from '../../types';
import { ActivityCurve, type Point } from './ActivityCurve';
import { PeakMarker } from './PeakMarker';

interface ReplyChartProps {
  highlights: TopicHighlights;
  onSelect: (sequence: number) => void;
}

const chartHeight = 156;
/** The width of a peak's touch target, and the space that the highest peak leaves above itself. */
const markerSize = 44;
/** Keeps the line and the dots inside the drawing. */
const inset = 4;

export function ReplyChart({ highlights, onSelect }: ReplyChartProps) {
  const { t } = useTranslation('forum');
  const [width, setWidth] = useState(0);
  const values = smoothCounts(highlights.replyCounts);
  const maxValue = Math.max(...values);

  const getPoint = (index: number): Point => ({
    x: inset + (index / (values.length - 1)) * (width - 2 * inset),
    y: chartHeight - inset - ((values[index] ?? 0) / maxValue) * (chartHeight - inset - markerSize),
  });
  const peaks = highlights.entries.flatMap(({ peak, reply }) =>
    peak
      ? [
          {
            ...getPoint(peak.busiestIndex),
            time: formatIntervalStart(highlights, peak.busiestIndex),
            reply,
          },
        ]
      : [],
  );
  const start = formatIntervalStart(highlights, 0);
  const end = formatIntervalStart(highlights, values.length - 1);

  return (
    <Card className="gap-1">
      <Text variant="sectionLabel">{t('highlights.chartTitle')}</Text>
      <Text variant="heading">{t('highlights.peakCount', { count: peaks.length })}</Text>
      <View
        style={{ height: chartHeight }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View accessible role="img" aria-label={t('highlights.chartLabel', { start, end })}>
          <ActivityCurve
            width={width}
            height={chartHeight}
            points={values.map((_, index) => getPoint(index))}
            markedPoints={width > 0 ? peaks : []}
          />
        </View>
        {peaks.map(({ x, y, time, reply }, index) => (
          <PressableScale
            key={reply.id}
            aria-label={t('highlights.peakLabel', { number: index + 1, time })}
            onPress={() => onSelect(reply.sequence)}
            className="absolute bottom-0 items-center pt-3"
            style={{ top: y - markerSize, left: x - markerSize / 2, width: markerSize }}
          >
            <PeakMarker number={index + 1} />
          </PressableScale>
        ))}
      </View>
      <View aria-hidden className="mt-1 flex-row justify-between">
        <Text variant="caption">{start}</Text>
        <Text variant="caption">{formatIntervalStart(highlights, (values.length - 1) / 2)}</Text>
        <Text variant="caption">{end}</Text>
      </View>
    </Card>
  );
}

import { t } from 'i18next';
import { formatDay, formatTime } from '../../shared/format/time';
import type { Topic, TopicHighlights } from './types';

const minReplyCountForHighlights = 50;
const intervalsPerSmoothingStep = 36;
const secondsPerHour = 3_600;
const secondsPerDay = 24 * secondsPerHour;

export function offersHighlights(topic: Topic): boolean {
  return topic.replyCount >= minReplyCountForHighlights;
}

/** The start of an interval of the chart: its time, or its day if the chart spans several. */
export function formatIntervalStart(highlights: TopicHighlights, intervalIndex: number): string {
  const { startsAt, intervalSeconds, replyCounts } = highlights;
  const start = Date.parse(startsAt) + intervalIndex * intervalSeconds * 1000;
  return replyCounts.length * intervalSeconds > secondsPerDay
    ? formatDay(start)
    : formatTime(start);
}

/** "2 min", "3 h" or "2 d". */
export function formatDuration(seconds: number): string {
  if (seconds < 2 * secondsPerHour) {
    return t('common:time.minutes', { count: seconds / 60 });
  }
  return seconds < 2 * secondsPerDay
    ? t('common:time.hours', { count: Math.round(seconds / secondsPerHour) })
    : t('common:time.days', { count: Math.round(seconds / secondsPerDay) });
}

/** A weighted moving average, so that the chart shows a topic's pace instead of single replies. */
export function smoothCounts(counts: number[]): number[] {
  const radius = Math.floor(counts.length / intervalsPerSmoothingStep);
  return counts.map((_, index) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += (counts[index + offset] ?? 0) * (radius + 1 - Math.abs(offset));
    }
    return sum / (radius + 1) ** 2;
  });
}

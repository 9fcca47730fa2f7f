import { t } from 'i18next';
import type { Poll } from './types';

const minuteMs = 60_000;

/** The share of voters, so the options of a multiple-choice poll can add up to more than 100. */
export function getPercentage(voteCount: number, voterCount: number): number {
  return voterCount === 0 ? 0 : Math.round((100 * voteCount) / voterCount);
}

export function isPollClosed({ closesAt }: Pick<Poll, 'closesAt'>, now: number): boolean {
  return closesAt !== undefined && Date.parse(closesAt) <= now;
}

/** Returns the poll as it will be once the user's vote for `optionIds` is counted. */
export function applyVote(poll: Poll, optionIds: string[]): Poll {
  return {
    ...poll,
    ownOptionIds: optionIds,
    voterCount: poll.voterCount + (poll.ownOptionIds.length === 0 ? 1 : 0),
    options: poll.options.map((option) => ({
      ...option,
      voteCount:
        option.voteCount +
        Number(optionIds.includes(option.id)) -
        Number(poll.ownOptionIds.includes(option.id)),
    })),
  };
}

function formatClosing(closesAt: string, now: number): string {
  const minutes = Math.ceil((Date.parse(closesAt) - now) / minuteMs);
  const hours = Math.floor(minutes / 60);
  if (minutes <= 0) {
    return t('forum:poll.closed');
  }
  if (hours === 0) {
    return t('forum:poll.closesInMinutes', { count: minutes });
  }
  return hours < 48
    ? t('forum:poll.closesInHours', { count: hours })
    : t('forum:poll.closesInDays', { count: Math.floor(hours / 24) });
}

/** "318 votes · closes in 2 days". */
export function formatPollStatus(poll: Poll, now: number): string {
  const voters = t(`forum:poll.${poll.mode}`, { count: poll.voterCount });
  return poll.closesAt
    ? voters + t('forum:detailSeparator') + formatClosing(poll.closesAt, now)
    : voters;
}

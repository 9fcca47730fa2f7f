export const leaderboardStrings = {
  title: 'Leaderboard',
} as const;

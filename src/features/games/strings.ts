export const gamesStrings = {
  title: 'Games',
} as const;

export const ranksStrings = {
  title: 'Ranks',
} as const;

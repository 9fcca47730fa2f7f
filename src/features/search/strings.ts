export const searchStrings = {
  title: 'Search',
} as const;

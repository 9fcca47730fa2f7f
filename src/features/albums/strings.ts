export const albumsStrings = {
  title: 'Albums',
} as const;

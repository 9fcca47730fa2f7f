export const feedStrings = {
  title: 'Floodlight',
  empty: {
    title: 'Quiet before kick-off',
    message: 'Photos and forum posts from your friends will show up here.',
  },
} as const;

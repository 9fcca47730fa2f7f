export const friendsStrings = {
  title: 'Friends',
} as const;

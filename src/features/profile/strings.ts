export const profileStrings = {
  title: 'Profile',
  empty: { title: 'Nothing here yet', message: 'Your posts and albums will show up here.' },
} as const;

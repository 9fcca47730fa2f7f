export const forumStrings = {
  title: 'Forum',
  empty: { title: 'No categories yet', message: 'Topics will show up here.' },
} as const;

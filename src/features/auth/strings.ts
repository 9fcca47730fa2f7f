export const authStrings = {
  title: 'Auth',
} as const;

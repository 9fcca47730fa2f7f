export const safetyStrings = {
  title: 'Safety',
} as const;

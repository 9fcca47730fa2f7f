export const moderationStrings = {
  title: 'Moderation',
} as const;

export const notificationsStrings = {
  title: 'Notifications',
} as const;

export const messagesStrings = {
  title: 'Messages',
  empty: { title: 'No messages yet', message: 'Your private conversations will show up here.' },
} as const;

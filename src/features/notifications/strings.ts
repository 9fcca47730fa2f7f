export const notificationsStrings = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  unreadCount: '{{countText}} unread',
  groupedTitle: '{{title}} ({{count}})',
  empty: {
    title: 'You’re all caught up',
    message: 'Replies, messages and room starts will show up here.',
  },
  permission: {
    title: 'Alerts are off',
    message: 'Turn them on to hear about messages, replies and rooms.',
    allow: 'Turn on',
    openSettings: 'Open Settings',
  },
  settings: {
    title: 'Notification settings',
    section: 'Alert me about',
    note: 'Everything still appears in your notifications list. Alerts arrive while Floodlight is running; room reminders also arrive when it’s closed.',
  },
  categories: {
    messages: { title: 'Messages', description: 'New private messages' },
    forum: { title: 'Forum', description: 'Replies to your topics, and quotes' },
    rooms: { title: 'Rooms', description: 'Rooms you set a reminder for' },
    friends: { title: 'Friends', description: 'Requests and new friends' },
    feed: { title: 'Feed', description: 'Likes and comments on your posts' },
    trophies: { title: 'Trophies', description: 'Trophies you earn' },
    games: { title: 'Games', description: 'Challenges and games starting' },
  },
} as const;

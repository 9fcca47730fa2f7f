export const settingsStrings = {
  title: 'Settings',
  edit: 'Edit',
  editLabel: 'Edit profile',
  sections: { preferences: 'Preferences', about: 'About Floodlight', account: 'Account' },
  notifications: 'Notifications',
  blockedUsers: 'Blocked users',
  rules: 'Community rules',
  version: 'Version',
  contact: 'Contact us',
  phone: 'Phone number',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  independence:
    'Floodlight is an independent community for football fans. It is not affiliated with or endorsed by any club, league or governing body.',
  privacy: {
    title: 'Privacy notice',
    headline: 'Your data, in plain words',
    introduction:
      'Floodlight has no adverts, analytics or tracking, and does not read your contacts or location.',
    contact: 'Questions about your data',
    items: {
      stored: {
        title: 'What we keep',
        body: 'Your phone number and profile, what you post and send, your votes, likes, friends, blocks, reports, games, points and trophies, the topics you have read, and the rooms and profiles you have visited. Notifications are kept for 90 days. Your IP address is used to limit requests and connect audio, and is not saved with your account.',
      },
      visible: {
        title: 'What members see',
        body: 'Members can see your profile, posts, albums, friends, rank and trophies, unless one of you has blocked the other. When you open a profile, its owner sees you among their visitors. Members never see your phone number.',
      },
      photos: {
        title: 'Photos',
        body: 'Location and camera details are removed when you upload a photo. Photos in messages open only for the two of you, or for a moderator after a report. Other photos open for anyone who is given their web address.',
      },
      messages: {
        title: 'Messages and reports',
        body: 'Messages are stored on our server and are not end-to-end encrypted. If one is reported, moderators see it and the three before it. A report keeps a copy of what was reported, even if it is later changed or deleted.',
      },
      audio: {
        title: 'Live audio',
        body: 'Voices pass through our server and are never recorded. Your microphone opens only when you are a speaker. Room chat is deleted a day after the room ends.',
      },
      providers: {
        title: 'Who else is involved',
        body: 'A text message provider gets your number in order to send your code. A push provider may get the text of your notifications in order to deliver them.',
      },
      device: {
        title: 'On this phone',
        body: 'Your sign-in, drafts, unsent posts and recently viewed pages are saved so that the app works offline. Signing out removes them.',
      },
      deletion: {
        title: 'Deleting your account',
        body: 'Your profile, messages, albums, friendships and visits are removed at once. Your topics, replies, photo posts, comments, votes and game results stay, as “Deleted user”, and so do the copies in open reports. Your number is kept only in a scrambled form: for 30 days, or for as long as a suspension lasts.',
      },
    },
  },
} as const;

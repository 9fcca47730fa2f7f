export const safetyStrings = {
  reasons: {
    spam: 'Spam',
    harassment: 'Harassment',
    hate: 'Hate',
    sexual: 'Sexual content',
    violence: 'Violence',
    other: 'Other',
  },
  report: {
    titles: {
      topic: 'Report this topic',
      reply: 'Report this reply',
      feedItem: 'Report this post',
      comment: 'Report this comment',
      message: 'Report this message',
      user: 'Report this member',
      room: 'Report this room',
      albumPhoto: 'Report this photo',
      roomChatMessage: 'Report this message',
    },
    anonymous: 'They won’t be told who reported it.',
    privateMessage:
      'They won’t be told who reported it. Moderators will see this message and the three before it.',
    reasonLabel: 'Reason',
    noteLabel: 'Note',
    notePlaceholder: 'Add a note (optional)',
    send: 'Send report',
    sent: 'Thanks. A moderator will take a look.',
  },
  block: {
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s posts or be able to message. Any friendship ends, and you resign any game with them. They won’t be told.',
    confirm: 'Block',
    done: '{{name}} is blocked.',
  },
  unblock: {
    title: 'Unblock {{name}}?',
    message:
      'You’ll see each other’s posts and be able to message again. To be friends, one of you has to send a new request.',
    confirm: 'Unblock',
    label: 'Unblock {{name}}',
    done: '{{name}} is unblocked.',
  },
  blockedUsers: {
    title: 'Blocked users',
    introduction:
      'You and these members can’t see or contact each other. They haven’t been told that you blocked them.',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'If someone is spoiling it for you, block them from their profile.',
  },
  deletion: {
    title: 'Delete account',
    headline: 'Before you go',
    introduction: 'Deleting signs you out on every device. It can’t be undone.',
    sections: { deleted: 'Deleted straight away', kept: 'What stays' },
    items: {
      profile: 'Your profile, with your name, photo, mood and about',
      messages: 'The messages you sent, and your albums',
      activity: 'Your friendships, visits and reminders. Rooms you host end.',
      posts: 'Your topics, replies, photo posts and comments, shown as “Deleted user”',
      reports: 'A copy of anything of yours that was reported, until a moderator decides',
      phone: 'Your number can’t sign up for 30 days, or longer while it is suspended',
    },
    codeHint: 'We’ll text {{phone}} to check that it’s you.',
    requestCode: 'Send me a code',
    codeTitle: 'Confirm with your code',
    codeWarning: 'Your account is deleted as soon as you enter the last digit.',
    keepAccount: 'Keep my account',
    done: 'Your account has been deleted.',
    alreadyDeleted: 'This number’s account was already deleted.',
  },
} as const;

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
    anonymous: 'They will not see who reported it.',
    privateMessage:
      'They will not see who reported it. Moderators will see this message and the three before it.',
    reasonLabel: 'Reason',
    noteLabel: 'Note',
    notePlaceholder: 'Add a note (optional)',
    send: 'Send report',
    sent: 'Thanks. A moderator will take a look.',
  },
  block: {
    title: 'Block {{name}}?',
    message:
      "You won't see each other's posts or be able to message, and any friendship ends. They won't be told.",
    confirm: 'Block',
    done: '{{name}} is blocked.',
  },
} as const;

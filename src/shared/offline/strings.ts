export const offlineStrings = {
  sending: 'Sending',
  waitingForNetwork: 'Sends when you’re online',
  delayed: 'Not sent yet. {{reason}}',
  rejected: 'Not sent. {{reason}}',
  discardTitle: 'Discard this?',
  discardMessage: 'It hasn’t been sent, and you can’t get it back.',
} as const;

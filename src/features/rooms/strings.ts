export const roomsStrings = {
  title: 'Rooms',
  empty: { title: 'Nobody is on air', message: 'Start a room and get the conversation going.' },
} as const;

/** The server's limits, repeated for forms. Lengths are in code points: see `countCharacters`. */
export const fieldLimits = {
  username: { min: 3, max: 20 },
  displayName: { min: 1, max: 40 },
  about: { max: 500 },
  mood: { max: 40 },
  searchQuery: { max: 100 },
  topicTitle: { min: 5, max: 120 },
  topicBody: { max: 10_000 },
  topicImages: { max: 6 },
  replyBody: { max: 10_000 },
  pollOptions: { min: 2, max: 10 },
  pollOptionText: { max: 80 },
  feedPhotos: { min: 1, max: 4 },
  feedCaption: { max: 1_000 },
  commentText: { max: 500 },
  messageText: { max: 2_000 },
  albumTitle: { min: 1, max: 60 },
  albumPhotos: { max: 100 },
  roomTitle: { min: 1, max: 80 },
  roomLeadTimeMinutes: { min: 10 },
  roomSpeakers: { max: 10 },
  roomChatText: { max: 300 },
  roomHandSubject: { max: 80 },
  reportNote: { max: 500 },
  giftCode: { min: 1, max: 64 },
} as const;

/** Counts as the server does: the code points of the trimmed text, with CRLF as one. */
export function countCharacters(text: string): number {
  return Array.from(text.replaceAll('\r\n', '\n').trim()).length;
}

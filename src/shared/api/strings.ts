export const errorStrings = {
  offline: "You're offline. Check your connection and try again.",
  unknown: 'Something went wrong. Try again in a moment.',
  errors: {
    network: "We couldn't reach Floodlight. Check your connection and try again.",
    unavailable: 'Floodlight is unavailable right now. Try again in a moment.',
    rateLimited: 'You’re going a bit fast. Wait a moment and try again.',
    invalidRequest: 'Something in there wasn’t accepted. Check it and try again.',
    requestTooLarge: 'That’s too large to send.',
    unauthenticated: 'Your session has ended. Sign in again.',
    forbidden: 'You don’t have permission to do that.',
    notFound: 'This is no longer available.',
  },
} as const;

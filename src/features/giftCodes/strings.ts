export const giftCodesStrings = {
  title: 'GiftCodes',
} as const;

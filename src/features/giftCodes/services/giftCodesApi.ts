import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export function redeemGiftCode(body: Schema<'GiftCodeRedemptionRequest'>) {
  return api.post('/gift-code-redemptions', { body });
}

import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getPlatform } from '../../../platform/platform';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';
import { redeemGiftCode } from '../services/giftCodesApi';

/**
 * Redeems a code. Sending the same code again after a failure repeats the request's id, so a
 * redemption whose response was lost shows its reward and not "already redeemed".
 */
export function useRedemption() {
  const unconfirmedRequest = useRef<Schema<'GiftCodeRedemptionRequest'>>(undefined);

  return useMutation({
    mutationFn(code: string) {
      if (unconfirmedRequest.current?.code !== code) {
        unconfirmedRequest.current = { id: createId(), code };
      }
      return redeemGiftCode(unconfirmedRequest.current);
    },
    onSuccess() {
      unconfirmedRequest.current = undefined;
      getPlatform().haptics.playEffect('success');
    },
  });
}

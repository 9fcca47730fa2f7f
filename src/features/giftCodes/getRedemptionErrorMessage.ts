import { t } from 'i18next';
import { hasErrorCode } from '../../shared/api/apiError';
import { getErrorMessage } from '../../shared/api/getErrorMessage';

export function getRedemptionErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'giftCodeLocked')) {
    const minutes = Math.ceil((error.details.retryAfterSeconds ?? 1) / 60);
    return t('giftCodes:lockedFor', { count: minutes });
  }
  return getErrorMessage(error);
}

import { t } from 'i18next';
import { hasErrorCode } from '../../shared/api/apiError';
import { getErrorMessage } from '../../shared/api/getErrorMessage';
import { formatDate } from '../../shared/format/time';

export function isCodeLocked(error: unknown): boolean {
  return (
    hasErrorCode(error, 'codeLocked') ||
    (hasErrorCode(error, 'codeIncorrect') && error.details.attemptsLeft === 0)
  );
}

/** Words an error of the two sign-in calls, with its count or date. */
export function getCodeErrorMessage(error: unknown): string {
  if (isCodeLocked(error)) {
    return t('auth:errors.codeLocked');
  }
  if (hasErrorCode(error, 'codeIncorrect')) {
    return t('auth:code.incorrect', { count: error.details.attemptsLeft });
  }
  if (hasErrorCode(error, 'codeHourlyLimit')) {
    const minutes = Math.ceil((error.details.retryAfterSeconds ?? 0) / 60);
    return t('auth:code.hourlyLimit', { count: minutes });
  }
  if (hasErrorCode(error, 'phoneOnHold') && error.details.availableAt) {
    return t('auth:code.phoneOnHold', { date: formatDate(error.details.availableAt) });
  }
  return getErrorMessage(error);
}

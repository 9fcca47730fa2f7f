import { onlineManager } from '@tanstack/react-query';
import i18next, { type FlatNamespace } from 'i18next';
import { ApiError } from './apiError';

/**
 * Words any error for the user. The text for an `ApiError` is `errors.<code>` of whichever
 * namespace has it, and may interpolate the error's details, such as `{{attemptsLeft}}`.
 */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18next.t('api:unknown');
  if (!(error instanceof ApiError)) {
    return defaultValue;
  }
  if (error.code === 'network' && !onlineManager.isOnline()) {
    return i18next.t('api:offline');
  }
  return i18next.t(`errors.${error.code}`, {
    ns: Object.keys(i18next.getDataByLanguage('en') ?? {}) as FlatNamespace[],
    replace: error.details,
    defaultValue,
  });
}

import { t } from 'i18next';
import { z } from 'zod';
import { countCharacters } from '../../api/fieldLimits';
import { formatNumber } from '../../format/numbers';

interface TextLimits {
  min?: number;
  max: number;
}

/** Creates a schema that trims the text and checks its length against an entry of `fieldLimits`. */
export function createTextSchema({ min: minLength = 0, max: maxLength }: TextLimits) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, {
      error: () =>
        minLength === 1
          ? t('common:validation.required')
          : t('common:validation.tooShort', { minLength }),
    })
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => t('common:validation.tooLong', { maxLength: formatNumber(maxLength) }),
    });
}

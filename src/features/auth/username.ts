import { t } from 'i18next';
import { z } from 'zod';
import { fieldLimits } from '../../shared/api/fieldLimits';

const { min, max } = fieldLimits.username;

function normalizeUsername(input: string): string {
  return (
    input
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .replace(/^@/, '')
      // A Turkish keyboard has a dotted capital and a dotless small form of i.
      .replace(/[İı]/g, 'i')
      .toLowerCase()
  );
}

const getLengthMessage = () => t('auth:setup.usernameLength', { min, max });

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .regex(/^[a-z0-9_]*$/, { error: () => t('auth:setup.usernameCharacters') })
  .min(min, { error: getLengthMessage })
  .max(max, { error: getLengthMessage });

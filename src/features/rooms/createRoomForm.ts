import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { t } from 'i18next';
import { z } from 'zod';
import { fieldLimits } from '../../shared/api/fieldLimits';
import { createTextSchema } from '../../shared/components/forms/createTextSchema';
import { getServerTime } from '../../shared/realtime/serverClock';

export function getEarliestStartTime(): Date {
  return addMinutes(getServerTime(), fieldLimits.roomLeadTimeMinutes.min);
}

/** The first full or half hour that is at least 30 minutes ahead. */
export function getDefaultStartTime(): Date {
  const options = { nearestTo: 30, roundingMethod: 'ceil' } as const;
  return roundToNearestMinutes(addMinutes(getServerTime(), 30), options);
}

export const createRoomSchema = z
  .object({
    title: createTextSchema(fieldLimits.roomTitle),
    categoryId: z.string().min(1, { error: () => t('rooms:create.categoryRequired') }),
    isScheduled: z.boolean(),
    startTime: z.date(),
  })
  .refine(({ isScheduled, startTime }) => !isScheduled || startTime >= getEarliestStartTime(), {
    path: ['startTime'],
    error: () => t('rooms:errors.scheduleTooSoon'),
  });

export type CreateRoomValues = z.infer<typeof createRoomSchema>;

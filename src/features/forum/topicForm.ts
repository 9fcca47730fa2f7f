import { t } from 'i18next';
import { z } from 'zod';
import { fieldLimits } from '../../shared/api/fieldLimits';
import type { Schema } from '../../shared/api/schema';
import { createTextSchema } from '../../shared/components/forms/createTextSchema';
import { toSingleLine } from '../../shared/format/text';
import type { Photo } from '../../shared/media/photo';
import { isPollClosed } from './polls';
import type { Poll, Topic } from './types';

export interface PollValues {
  mode: Poll['mode'];
  options: { text: string }[];
  /** An ISO 8601 time, or `null` for a poll that stays open. */
  closesAt: string | null;
}

/** The topic form's state. It is plain JSON, so it is also the draft. */
export interface TopicValues {
  title: string;
  body: string;
  photos: Photo[];
  hasPoll: boolean;
  poll: PollValues;
}

export const emptyTopicValues: TopicValues = {
  title: '',
  body: '',
  photos: [],
  hasPoll: false,
  poll: { mode: 'single', options: [{ text: '' }, { text: '' }], closesAt: null },
};

const titleSchema = z
  .string()
  .overwrite(toSingleLine)
  .pipe(createTextSchema(fieldLimits.topicTitle));
const optionSchema = createTextSchema({ min: 1, ...fieldLimits.pollOptionText });

function findOptionError(text: string, earlierTexts: string[]): string | undefined {
  const lengthError = optionSchema.safeParse(text).error?.issues[0]?.message;
  return lengthError ?? (earlierTexts.includes(text) ? t('forum:form.repeatedOption') : undefined);
}

/** `storedPoll` is the poll of the topic that is being edited. Its closing time may have passed. */
export function createTopicSchema(storedPoll?: Poll) {
  return z
    .object({
      title: titleSchema,
      body: createTextSchema(fieldLimits.topicBody),
      photos: z
        .array(z.custom<Photo>())
        .max(fieldLimits.topicImages.max, t('forum:form.tooManyPhotos', fieldLimits.topicImages)),
      hasPoll: z.boolean(),
      poll: z.custom<PollValues>(),
    })
    .superRefine(
      ({ hasPoll, poll }, context) => {
        if (!hasPoll) {
          return;
        }
        const { options, closesAt } = toPollDefinition(poll);
        options.forEach((text, index) => {
          const message = findOptionError(text, options.slice(0, index));
          if (message) {
            context.addIssue({ code: 'custom', path: ['poll', 'options', index, 'text'], message });
          }
        });
        if (closesAt !== storedPoll?.closesAt && isPollClosed({ closesAt }, Date.now())) {
          const message = t('forum:form.closingTimePassed');
          context.addIssue({ code: 'custom', path: ['poll', 'closesAt'], message });
        }
      },
      { when: () => true },
    );
}

function toPollDefinition(poll: PollValues): Schema<'PollDefinition'> {
  return {
    mode: poll.mode,
    options: poll.options.map(({ text }) => toSingleLine(text)),
    closesAt: poll.closesAt ?? undefined,
  };
}

/** The fields that creating and editing a topic share. The photos must be uploaded first. */
export function toTopicRequest({ title, body, photos, hasPoll, poll }: TopicValues) {
  const imageIds = photos.map(({ id }) => id);
  return { title, body, imageIds, poll: hasPoll ? toPollDefinition(poll) : undefined };
}

export function toTopicValues({ title, body, images, poll }: Topic): TopicValues {
  return {
    title,
    body,
    photos: images,
    hasPoll: poll !== undefined,
    poll: poll
      ? {
          mode: poll.mode,
          options: poll.options.map(({ text }) => ({ text })),
          closesAt: poll.closesAt ?? null,
        }
      : emptyTopicValues.poll,
  };
}

export function isBlankTopic({ title, body, photos, hasPoll }: TopicValues): boolean {
  return title === '' && body === '' && photos.length === 0 && !hasPoll;
}

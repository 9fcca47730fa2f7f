import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/shared/api/schema';
import { openTab } from './fixtures';
import type { ApiUser } from './users';

async function getCategoryId({ api }: ApiUser, name: string): Promise<string> {
  const category = (await api.get('/categories')).items.find((item) => item.name === name);
  if (!category) {
    throw new Error(`No category has the name "${name}".`);
  }
  return category.id;
}

/** Opens a topic in Tactics. */
export async function createTopic(
  user: ApiUser,
  fields: Partial<Schema<'CreateTopicRequest'>> = {},
) {
  const categoryId = await getCategoryId(user, 'Tactics');
  const defaults = {
    title: 'Should we keep the back three?',
    body: 'Make your case.',
    imageIds: [],
  };
  return user.api.post('/topics', {
    body: { id: randomUUID(), categoryId, ...defaults, ...fields },
  });
}

export function createReply(
  { api }: ApiUser,
  topicId: string,
  body: string,
  quotedReplyId?: string,
) {
  return api.post('/topics/{topicId}/replies', {
    path: { topicId },
    body: { id: randomUUID(), body, quotedReplyId },
  });
}

/** Returns the route of the newest topic that matches `title`, for the demo data. */
export async function findTopicRoute({ api }: ApiUser, title: string): Promise<string> {
  const { items } = await api.get('/search/posts', { query: { postType: 'topic', query: title } });
  return `/topics/${items[0]?.topicId}`;
}

export async function openCategory(page: Page, name: string): Promise<void> {
  await openTab(page, 'Forum');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

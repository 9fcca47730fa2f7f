import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/shared/api/schema';
import { pressButton } from './buttons';
import { openTab } from './fixtures';
import { type ApiUser, getDemoUser } from './users';

export const getModerator = () => getDemoUser('ines_d');

/** Reports through the API, as harassment by default. Returns the report's id. */
export async function createReport(
  { api }: ApiUser,
  fields: Pick<Schema<'CreateReportRequest'>, 'targetType' | 'targetId'> &
    Partial<Schema<'CreateReportRequest'>>,
): Promise<string> {
  const id = randomUUID();
  await api.post('/reports', { body: { id, reason: 'harassment', ...fields } });
  return id;
}

export async function decideReport(
  reportId: string,
  decision: Partial<Schema<'ReportDecisionRequest'>> = {},
): Promise<void> {
  const { api } = await getModerator();
  await api.post('/moderation/reports/{reportId}/decision', {
    path: { reportId },
    body: { id: randomUUID(), removeContent: false, ...decision },
  });
}

export async function openDeleteAccount(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, /Delete account/);
}

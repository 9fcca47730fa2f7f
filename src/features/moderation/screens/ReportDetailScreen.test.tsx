import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import {
  buildContent,
  buildQueueEntry,
  buildReportDetail,
} from '../../../../test/moderationBuilders';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';

const entry = buildQueueEntry();
const nextEntry = buildQueueEntry({ snapshot: buildContent('Cheap tickets') });

async function openReport(response, queue = [entry]) {
  const environment = await createEnvironment();
  const { server } = environment;
  server.on('GET /moderation/reports', { items: queue, openReportCount: queue.length });
  server.on(`GET /moderation/reports/${entry.id}`, response);
  server.on(`GET /moderation/reports/${nextEntry.id}`, buildReportDetail(nextEntry));
  server.on('POST /moderation/reports/{reportId}/decision', () => undefined);
  await renderApp(environment, { route: `/moderation/reports/${entry.id}` });
}

it('shows the snapshot beside the edited content', async () => {
  await openReport(buildReportDetail(entry, { current: buildContent('Well played') }));

  expect(await screen.findByText('Nobody wants you here')).toBeOnTheScreen();
  expect(screen.getByText('Well played')).toBeOnTheScreen();
});

it('shows unchanged content once', async () => {
  await openReport(buildReportDetail(entry));

  expect(await screen.findByText('Unchanged since the report')).toBeOnTheScreen();
  expect(screen.getAllByText('Nobody wants you here')).toHaveLength(1);
});

it('shows the version that a later report saw', async () => {
  const detail = buildReportDetail(entry);
  detail.reports.push({ ...detail.reports[0], id: 'later', snapshot: buildContent('Even worse') });

  await openReport(detail);

  expect(await screen.findByText('Even worse')).toBeOnTheScreen();
});

it('cannot remove content that was deleted', async () => {
  await openReport(buildReportDetail(entry, { current: undefined }));

  expect(await screen.findByText('Deleted since the report')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Remove,/ })).toBeDisabled();
});

it('opens the next report after a decision', async () => {
  await openReport(buildReportDetail(entry), [entry, nextEntry]);

  fireEvent.press(await screen.findByRole('button', { name: /^Dismiss/ }));

  expect(await screen.findByText('Cheap tickets')).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({ params: { reportId: nextEntry.id } });
});

it('returns to the queue after the last report', async () => {
  await openReport(buildReportDetail(entry));

  fireEvent.press(await screen.findByRole('button', { name: /^Dismiss/ }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ModerationQueue'));
});

it('offers the next report if this one is already handled', async () => {
  await openReport(failWith(409, 'reportAlreadyHandled'), [nextEntry]);

  await screen.findByText('Already handled');
  fireEvent.press(await screen.findByRole('button', { name: 'Next report' }));

  expect(await screen.findByText('Cheap tickets')).toBeOnTheScreen();
});

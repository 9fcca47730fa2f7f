import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildQueueEntry } from '../../../../test/moderationBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';

const decisionRoute = 'POST /moderation/reports/{reportId}/decision';

async function openQueue(entry = buildQueueEntry()) {
  const environment = await createEnvironment();
  const { server } = environment;
  let items = [entry];
  server.on('GET /moderation/reports', ({ query }) => ({
    items: items.filter((item) => !query.reason || item.reasons.includes(query.reason)),
    openReportCount: items.length,
  }));
  const closeReport = () => {
    items = [];
  };
  server.on(decisionRoute, closeReport);
  await renderApp(environment, { route: '/moderation' });
  await screen.findByText('Nobody wants you here');
  return { server, closeReport };
}

it('opens the report from its preview', async () => {
  const entry = buildQueueEntry();
  await openQueue(entry);

  await pressButton(/Nobody wants you here/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ReportDetail', params: { reportId: entry.id } });
});

it('opens the profile from the author’s name', async () => {
  const entry = buildQueueEntry();
  await openQueue(entry);

  await pressButton('Dan Cole, No earlier actions');

  expect(getCurrentRoute()).toEqual({ name: 'UserProfile', params: { userId: entry.author.id } });
});

it('dismisses a report with one tap and updates the count', async () => {
  const { server } = await openQueue();

  await pressButton(/^Dismiss/);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(server.getRequests(decisionRoute)[0].body).toMatchObject({ removeContent: false });
});

it('removes content only after a confirmation', async () => {
  const { server } = await openQueue();

  await pressButton(/^Remove,/);
  await screen.findByText('Remove this reply?');
  expect(server.getRequests(decisionRoute)).toEqual([]);
  await pressButton('Remove reply');

  expect(await screen.findByText('Reply removed')).toBeOnTheScreen();
  expect(server.getRequests(decisionRoute)[0].body).toMatchObject({ removeContent: true });
});

it('suspends for the chosen length and can keep the content', async () => {
  const { server } = await openQueue();

  await pressButton(/^Suspend,/);
  fireEvent.press(await screen.findByRole('radio', { name: '30 days' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Also remove the reply' }));
  await pressButton('Suspend for 30 days');

  expect(await screen.findByText('Suspended for 30 days')).toBeOnTheScreen();
  expect(server.getRequests(decisionRoute)[0].body).toMatchObject({
    removeContent: false,
    suspensionLength: 'thirtyDays',
  });
});

it('words the removal of a profile as clearing it', async () => {
  await openQueue(buildQueueEntry({ targetType: 'user' }));

  await pressButton(/^Remove,/);
  await pressButton('Clear profile');

  expect(await screen.findByText('Profile cleared')).toBeOnTheScreen();
});

it('drops a report that another moderator has handled', async () => {
  const { server, closeReport } = await openQueue();
  closeReport();
  server.on(decisionRoute, failWith(409, 'reportAlreadyHandled'));

  await pressButton(/^Dismiss/);

  expect(await screen.findByText(/^Already handled/)).toBeOnTheScreen();
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('keeps a report whose decision failed', async () => {
  const { server } = await openQueue();
  server.on(decisionRoute, failWith(429, 'rateLimited'));

  await pressButton(/^Dismiss/);

  expect(await screen.findByText(/going a bit fast/)).toBeOnTheScreen();
  expect(screen.getByText('Nobody wants you here')).toBeOnTheScreen();
});

it('cannot suspend a deleted author', async () => {
  await openQueue(buildQueueEntry({ author: buildUser({ isDeleted: true }) }));

  expect(screen.getByRole('button', { name: /^Suspend,/ })).toBeDisabled();
});

it('offers all reports when the filter matches none', async () => {
  await openQueue();

  fireEvent.press(screen.getByRole('radio', { name: 'Spam' }));
  await pressButton('Show all reports');

  expect(await screen.findByText('Nobody wants you here')).toBeOnTheScreen();
});

it('tells a member that the queue is for moderators', async () => {
  const environment = await createEnvironment();
  environment.server.on('GET /moderation/reports', failWith(403, 'forbidden'));

  await renderApp(environment, { route: '/moderation' });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

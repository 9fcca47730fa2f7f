import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { renderApp } from '../../../../test/renderApp';
import { showReportSheet } from './showReportSheet';

async function openSheet() {
  const environment = await createEnvironment();
  await renderApp(environment, { route: '/rules' });
  await screen.findByRole('heading', { name: 'Community rules' });
  await act(() => showReportSheet({ type: 'reply', id: 'reply-id' }));
  await screen.findByText('Report this reply');
  return environment.server;
}

const getSendButton = () => screen.getByRole('button', { name: 'Send report' });

function sendReport(note: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Hate' }));
  fireEvent.changeText(screen.getByLabelText('Note'), note);
  fireEvent.press(getSendButton());
}

it('needs a reason', async () => {
  await openSheet();

  expect(getSendButton()).toBeDisabled();
});

it('sends the target, the reason and the note', async () => {
  const server = await openSheet();
  server.on('POST /reports', () => undefined);

  sendReport('Every week');

  expect(await screen.findByText(/A moderator will take a look/)).toBeOnTheScreen();
  expect(server.getRequests('POST /reports')[0].body).toMatchObject({
    targetType: 'reply',
    targetId: 'reply-id',
    reason: 'hate',
    note: 'Every week',
  });
});

it('keeps the note if the report fails', async () => {
  const server = await openSheet();
  server.on('POST /reports', failWith(429, 'rateLimited'));

  sendReport('Every week');

  expect(await screen.findByText(/going a bit fast/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Every week');
});

import { act, screen } from '@testing-library/react-native';
import { createEnvironment, createSignedOutEnvironment } from '../../test/environment';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { showSheet } from '../shared/components/sheet/sheetStore';

function FailingSheet(): never {
  throw new Error('FailingSheet always throws.');
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
});

afterEach(() => jest.mocked(console.error).mockRestore());

it('recovers from a sheet that fails to render', async () => {
  await renderApp(createSignedOutEnvironment());
  await act(async () => showSheet(<FailingSheet />));

  await pressButton('Retry');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it('recovers from cached data that fails to render', async () => {
  const environment = await createEnvironment();
  environment.server.on('GET /feed', { items: [{ id: 'malformed', type: 'photo' }] });
  await renderApp(environment);
  await screen.findByText('Something went wrong');
  environment.server.on('GET /feed', { items: [] });

  await pressButton('Retry');

  expect(await screen.findByText('Quiet before kick-off')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSignedOutEnvironment } from '../../test/environment';
import { renderApp } from '../../test/renderApp';
import { showSheet } from '../shared/components/sheet/sheetStore';

function FailingSheet(): never {
  throw new Error('FailingSheet always throws.');
}

it('recovers from a render error on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(jest.fn());
  await renderApp(createSignedOutEnvironment());
  await act(async () => showSheet(<FailingSheet />));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  consoleError.mockRestore();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createSignedOutEnvironment } from '../../../../test/environment';
import { navigateTo, renderApp } from '../../../../test/renderApp';
import { confirmAction } from './confirmAction';

async function openConfirmation() {
  await renderApp(createSignedOutEnvironment());
  const answer = confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' });
  await screen.findByText('Delete it?');
  return { answer };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('resolves after %s with %s', async (name, expected) => {
  const { answer } = await openConfirmation();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await answer).toBe(expected);
});

it('resolves with false when another screen opens', async () => {
  const { answer } = await openConfirmation();

  await navigateTo('CommunityRules');

  expect(await answer).toBe(false);
});

it("consumes Android's Back and resolves with false", async () => {
  await renderApp(createSignedOutEnvironment());
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const answer = confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' });
  await screen.findByText('Delete it?');

  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(await answer).toBe(false);
});

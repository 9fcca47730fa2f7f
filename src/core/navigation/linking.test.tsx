import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createEnvironment } from '../../../test/environment';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../shared/navigation/navigationRef';
import { isRouteFocused, openRoute } from '../../shared/navigation/openRoute';

function getStackRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

it('opens the launch URL above Home, with its parameters', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('floodlight://topics/42?reply=12');

  await renderApp(await createEnvironment());

  await waitFor(() => expect(getStackRouteNames()).toEqual(['Tabs', 'Topic']));
  expect(getCurrentRoute().params).toEqual({ topicId: '42', reply: 12 });
});

it('returns to the previous screen on Back', async () => {
  await renderApp(await createEnvironment(), { route: '/topics/42' });
  await act(async () => openRoute('/rules'));

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  await waitFor(() => expect(getStackRouteNames()).toEqual(['Tabs', 'Topic']));
});

it('does not push the focused route again', async () => {
  await renderApp(await createEnvironment(), { route: '/rules' });

  await act(async () => openRoute('/rules'));

  expect(getStackRouteNames()).toEqual(['Tabs', 'CommunityRules']);
});

it.each(['/no-such-screen', '/topics/%E0%A4%A'])('says that %s is not available', async (route) => {
  await renderApp(await createEnvironment(), { route });

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

it('reports the focused route whatever its query', async () => {
  await renderApp(await createEnvironment(), { route: '/topics/42?reply=3' });

  expect(isRouteFocused('/topics/42?reply=12')).toBe(true);
  expect(isRouteFocused('/topics/43')).toBe(false);
});

import '../../../core/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createSignedOutEnvironment } from '../../../../test/environment';
import { ApiError } from '../../api/apiError';
import { CardListSkeleton } from '../states/Skeleton';
import { Text } from '../Text';
import { QueryList } from './QueryList';

const networkError = new ApiError({ code: 'network', message: 'Network Error' });

function renderList(state: { data?: string[]; error?: Error; isOnline?: boolean }) {
  createSignedOutEnvironment();
  onlineManager.setOnline(state.isOnline ?? true);
  const query = {
    data: state.data,
    error: state.error ?? null,
    isFetching: false,
    refetch: jest.fn(),
  };
  render(
    <QueryList
      query={query}
      items={query.data}
      renderItem={({ item }) => <Text>{item}</Text>}
      skeleton={<CardListSkeleton />}
      empty={<Text>No topics</Text>}
    />,
    { wrapper: NavigationContainer },
  );
  return query;
}

it('shows the skeleton while loading', async () => {
  renderList({});

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for a list without items', async () => {
  renderList({ data: [] });

  expect(await screen.findByText('No topics')).toBeOnTheScreen();
});

it('refetches on Retry after an error', async () => {
  const query = renderList({ error: networkError });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it('shows saved items under a notice while offline', async () => {
  renderList({ data: ['Derby day'], error: networkError, isOnline: false });

  expect(await screen.findByText('Derby day')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Showing saved content.")).toBeOnTheScreen();
});

it('shows the offline state if nothing is saved', async () => {
  renderList({ error: networkError, isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('shows the unavailable state for a removed target', async () => {
  renderList({ error: new ApiError({ code: 'notFound', message: 'notFound' }, 404) });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { buildCategory } from '../../../../test/forumBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';

let environment: Environment;

beforeEach(async () => {
  environment = await createEnvironment();
});

it('offers the categories until a query is typed', async () => {
  const category = buildCategory({ name: 'Tactics' });
  environment.server.on('GET /categories', { items: [category] });
  await renderApp(environment, { route: '/search' });

  await pressButton('Tactics');

  expect(getCurrentRoute()).toEqual({ name: 'TopicList', params: { categoryId: category.id } });
});

it('suggests users until a query is typed', async () => {
  const user = buildUser({ displayName: 'Uma Rao' });
  environment.server.on('GET /friend-suggestions', { items: [{ user, mutualFriendCount: 3 }] });
  await renderApp(environment, { route: '/search' });

  fireEvent.press(await screen.findByRole('tab', { name: 'People' }));

  expect(await screen.findByText('Uma Rao')).toBeOnTheScreen();
});

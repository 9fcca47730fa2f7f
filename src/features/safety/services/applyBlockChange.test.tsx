import { waitFor } from '@testing-library/react-native';
import { createEnvironment } from '../../../../test/environment';
import { renderApp } from '../../../../test/renderApp';
import { queryClient } from '../../../shared/api/queryClient';

it('drops cached content when another device blocks a user', async () => {
  const environment = await createEnvironment();
  await renderApp(environment);
  const queryKey = ['cachedTopic'];
  queryClient.setQueryData(queryKey, { title: 'By the blocked user' });

  await environment.socket.emitEvent({ type: 'block.changed', userId: 'leo', isBlocked: true });

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBeUndefined());
});

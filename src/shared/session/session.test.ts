import { renderHook } from '@testing-library/react-native';
import { buildAccount } from '../../../test/builders';
import { createEnvironment } from '../../../test/environment';
import { startServices } from '../../../test/startServices';
import { queryClient } from '../api/queryClient';
import { saveDraft, useDraft } from '../offline/drafts';
import { persistedQuery } from '../offline/queryPersistence';
import { enqueueWrite, getQueuedWrites } from '../offline/writeQueue';
import { registerWriteTypes } from '../offline/writeType';
import { onSessionEnd, startSession } from './session';
import { useSessionStore } from './sessionStore';
import { signOut } from './signOut';

it('restores the account with no network', async () => {
  const { account, setOnline } = await createEnvironment();
  await setOnline(false);

  await startServices();

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', account });
});

it('opens no socket before profile setup', async () => {
  const { socket } = await createEnvironment({ isProfileComplete: false });

  await startServices();

  expect(socket.getConnectionCount()).toBe(0);
});

it('updates the account from an account.changed event', async () => {
  const { account, socket } = await createEnvironment();
  await startServices();

  await socket.emitEvent({ type: 'account.changed', account: { ...account, points: 15 } });

  expect(useSessionStore.getState().account?.points).toBe(15);
});

it('restores a draft after a restart', async () => {
  await createEnvironment();
  await startServices();
  saveDraft('reply', { text: 'Half a thought' });

  await startServices();

  const { result } = renderHook(() => useDraft('reply', { text: '' }));
  expect(result.current.draft.text).toBe('Half a thought');
});

describe('signOut', () => {
  it('lets a feature reset its state', async () => {
    await createEnvironment();
    await startServices();
    const resetFeature = jest.fn();
    const unsubscribe = onSessionEnd(resetFeature);

    await signOut();

    expect(resetFeature).toHaveBeenCalledTimes(1);
    unsubscribe();
  });

  it('leaves nothing to the next user of the device', async () => {
    const { platform, setOnline } = await createEnvironment();
    await setOnline(false);
    await startServices();
    await queryClient.fetchQuery({ ...persistedQuery, queryKey: ['thread'], queryFn: () => 'Hi' });
    saveDraft('reply', { text: 'Half a thought' });
    const noteWrite = { name: 'note', send: jest.fn(), onSuccess: jest.fn() };
    registerWriteTypes(noteWrite);
    enqueueWrite(noteWrite, 'Unsent');
    await platform.files.keepImage('file:///photo.jpg');

    await signOut();
    await startSession({ token: 'next-token', user: buildAccount() });
    await startServices();

    expect({
      cachedData: queryClient.getQueryData(['thread']),
      draft: renderHook(() => useDraft('reply', { text: '' })).result.current.draft,
      writes: getQueuedWrites(),
      fileCount: platform.files.keptImages.size,
    }).toEqual({ cachedData: undefined, draft: { text: '' }, writes: [], fileCount: 0 });
  });
});

import { createEnvironment } from '../../../test/environment';
import { startServices } from '../../../test/startServices';
import { ApiError } from '../api/apiError';
import { updateCachedData } from '../api/cacheUpdates';
import { queryClient } from '../api/queryClient';
import {
  maxStoredPageCount,
  maxStoredQueryCount,
  persistedQuery,
  purgeCache,
} from './queryPersistence';

function fetchPersistedQuery(name: string, queryFn: () => unknown) {
  return queryClient.prefetchQuery({ ...persistedQuery, queryKey: [name], queryFn, staleTime: 0 });
}

async function readAfterRestart(name: string) {
  await startServices();
  return queryClient.getQueryData([name]);
}

beforeEach(async () => {
  await createEnvironment();
  await startServices();
});

it('restores a persisted query', async () => {
  await fetchPersistedQuery('topic', () => 'Derby day');

  expect(await readAfterRestart('topic')).toBe('Derby day');
});

it('does not store a query that has not opted in', async () => {
  await queryClient.prefetchQuery({ queryKey: ['rooms'], queryFn: () => 'Live' });

  expect(await readAfterRestart('rooms')).toBeUndefined();
});

it('stores an update of a restored query', async () => {
  await fetchPersistedQuery('topic', () => 'Derby day');
  await startServices();

  updateCachedData(['topic'], () => 'Edited');

  expect(await readAfterRestart('topic')).toBe('Edited');
});

it('stores only the first pages of a paged query', async () => {
  const pages = Array.from({ length: maxStoredPageCount + 2 }, (_, index) => index);
  await fetchPersistedQuery('replies', () => ({ pages, pageParams: pages }));

  const expected = pages.slice(0, maxStoredPageCount);
  expect(await readAfterRestart('replies')).toEqual({ pages: expected, pageParams: expected });
});

it('evicts the oldest query beyond the limit', async () => {
  for (let index = 0; index <= maxStoredQueryCount; index += 1) {
    await fetchPersistedQuery(`topic-${index}`, () => 'Text');
  }

  expect(await readAfterRestart('topic-0')).toBeUndefined();
  expect(queryClient.getQueryData(['topic-1'])).toBe('Text');
});

it('drops content that the server no longer finds', async () => {
  await fetchPersistedQuery('topic', () => 'Derby day');

  await fetchPersistedQuery('topic', () => {
    throw new ApiError({ code: 'notFound', message: 'topic not found' });
  });

  expect(await readAfterRestart('topic')).toBeUndefined();
});

it('drops a restored query on a purge', async () => {
  await fetchPersistedQuery('topic', () => 'Derby day');
  await startServices();

  await purgeCache();

  expect(await readAfterRestart('topic')).toBeUndefined();
});

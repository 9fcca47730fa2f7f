import { prependPagedItem, removePagedItem, updateCachedData } from './cacheUpdates';
import { queryClient } from './queryClient';

const queryKey = ['items'];

function setPages(...pages: string[][]) {
  queryClient.setQueryData(queryKey, {
    pages: pages.map((ids) => ({ items: ids.map((id) => ({ id })) })),
    pageParams: pages.map(() => null),
  });
}

function getPages() {
  const data = queryClient.getQueryData<{ pages: { items: { id: string }[] }[] }>(queryKey);
  return data?.pages.map((page) => page.items.map((item) => item.id));
}

afterEach(() => queryClient.clear());

it('moves a prepended item out of its previous page', () => {
  setPages(['a', 'b'], ['c', 'd']);

  prependPagedItem(queryKey, { id: 'c' });

  expect(getPages()).toEqual([['c', 'a', 'b'], ['d']]);
});

it('removes an item', () => {
  setPages(['a'], ['b', 'c']);

  removePagedItem(queryKey, 'b');

  expect(getPages()).toEqual([['a'], ['c']]);
});

it('applies an update to the result of a fetch in flight', async () => {
  const request = queryClient.fetchQuery({ queryKey, queryFn: async () => ({ text: 'old' }) });

  updateCachedData(queryKey, () => ({ text: 'new' }));
  await request;

  expect(queryClient.getQueryData(queryKey)).toEqual({ text: 'new' });
});

it('keeps an invalidated query due for a refetch', async () => {
  setPages(['a']);
  await queryClient.invalidateQueries({ queryKey });

  removePagedItem(queryKey, 'a');

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

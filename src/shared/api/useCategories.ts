import { useQuery } from '@tanstack/react-query';

import { persistedQuery } from '../offline/queryPersistence';
import { api } from './client';

export const categoriesKey = ['categories'];

/** The categories that topics and rooms are filed under, in the operator's order. */
export function useCategories() {
  return useQuery({
    ...persistedQuery,
    queryKey: categoriesKey,
    queryFn: async ({ signal }) => (await api.get('/categories', { signal })).items,
  });
}

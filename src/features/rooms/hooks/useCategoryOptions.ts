import { useCategories } from '../../../shared/api/useCategories';

/** The forum's categories, as the options of a `ChipRow`. */
export function useCategoryOptions() {
  const query = useCategories();
  return { query, options: query.data?.map(({ id, name }) => ({ value: id, label: name })) };
}

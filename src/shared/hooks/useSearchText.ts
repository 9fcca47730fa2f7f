import { fieldLimits } from '../api/fieldLimits';
import { useDebouncedValue } from './useDebouncedValue';

/** The query to send for `text`: trimmed, cut to the server's limit, and debounced. */
export function useSearchText(text: string): string {
  return useDebouncedValue(Array.from(text.trim()).slice(0, fieldLimits.searchQuery.max).join(''));
}

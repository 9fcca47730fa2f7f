import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

interface PostSearch {
  postType: Schema<'PostType'>;
  query: string;
  cursor: string | undefined;
}

export function searchPosts(query: PostSearch, signal: AbortSignal) {
  return api.get('/search/posts', { query, signal });
}

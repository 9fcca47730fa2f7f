import { v4 } from 'uuid';

/** Creates the id of a creating request. Reuse it for every attempt of the same action. */
export function createId(): string {
  return v4();
}

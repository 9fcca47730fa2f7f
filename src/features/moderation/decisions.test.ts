import { buildQueueEntry } from '../../../test/moderationBuilders';
import { findNextReportId } from './decisions';

it.each([
  ['the following entry', ['a', 'b', 'c'], 'b', 'c'],
  ['the first entry after the last', ['a', 'b', 'c'], 'c', 'a'],
  ['the first entry after an unlisted report', ['a', 'b'], 'x', 'a'],
  ['nothing after the only entry', ['a'], 'a', undefined],
  ['nothing in an empty queue', [], 'a', undefined],
])('finds %s', (_, ids, reportId, expected) => {
  const entries = ids.map((id) => buildQueueEntry({ id }));

  expect(findNextReportId(entries, reportId)).toBe(expected);
});

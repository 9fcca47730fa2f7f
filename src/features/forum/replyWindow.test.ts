import { buildReply } from '../../../test/forumBuilders';
import {
  addOwnReply,
  appendPage,
  prependPage,
  refreshReplies,
  replaceWindow,
  type ReplyWindow,
} from './replyWindow';

function buildPage(startSequence: number, endSequence: number, lastSequence = 500): ReplyWindow {
  const items = Array.from({ length: endSequence - startSequence + 1 }, (_, index) =>
    buildReply({ sequence: startSequence + index }),
  );
  return { items, startSequence, endSequence, lastSequence };
}

const getSequences = (window: ReplyWindow) => window.items.map(({ sequence }) => sequence);

it('drops the oldest replies when a later page overfills the window', () => {
  const actual = appendPage(buildPage(1, 100), buildPage(101, 120));

  expect(actual).toMatchObject({ startSequence: 21, endSequence: 120 });
  expect(getSequences(actual)).toEqual(getSequences(buildPage(21, 120)));
});

it('drops the newest replies when an earlier page overfills the window', () => {
  const actual = prependPage(buildPage(21, 120), buildPage(1, 20));

  expect(actual).toMatchObject({ startSequence: 1, endSequence: 100 });
  expect(getSequences(actual)).toEqual(getSequences(buildPage(1, 100)));
});

it('ignores a page that arrives after the window has moved away', () => {
  const expected = buildPage(200, 220);

  expect(appendPage(expected, buildPage(21, 40))).toBe(expected);
  expect(prependPage(expected, buildPage(1, 20))).toBe(expected);
});

it('drops removed replies on a refresh, and adds no new ones', () => {
  const page = buildPage(1, 4, 4);
  page.items.splice(1, 1);

  const actual = refreshReplies(buildPage(1, 3, 3), page);

  expect(getSequences(actual)).toEqual([1, 3]);
  expect(actual.lastSequence).toBe(3);
});

it('keeps an own reply that was posted while the latest page loaded', () => {
  const withOwnReply = addOwnReply(buildPage(1, 20, 42), buildReply({ sequence: 43 }));

  const actual = replaceWindow(withOwnReply, buildPage(41, 42, 42));

  expect(getSequences(actual)).toEqual([41, 42, 43]);
});

it('extends the range with an own reply that directly follows it', () => {
  const actual = addOwnReply(buildPage(1, 3, 3), buildReply({ sequence: 4 }));

  expect(actual).toMatchObject({ endSequence: 4, lastSequence: 4 });
});

it('loads the replies that came before an own reply above it, without repeating it', () => {
  const withOwnReply = addOwnReply(buildPage(1, 2, 2), buildReply({ sequence: 5 }));
  expect(getSequences(withOwnReply)).toEqual([1, 2, 5]);

  const actual = appendPage(withOwnReply, buildPage(withOwnReply.endSequence + 1, 5, 5));

  expect(getSequences(actual)).toEqual([1, 2, 3, 4, 5]);
});

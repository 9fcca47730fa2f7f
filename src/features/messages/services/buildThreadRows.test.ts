import { buildUser } from '../../../../test/builders';
import { buildMessage } from '../../../../test/messageBuilders';
import { buildThreadRows } from './buildThreadRows';
import type { QueuedMessage } from './sendMessageWrite';

const getLocalTime = (day: number, hour: number, minute = 0) =>
  new Date(2027, 0, day, hour, minute).toISOString();

function buildQueuedMessage(id: string, createdAt: string): QueuedMessage {
  const payload = { peer: buildUser(), text: 'Hello' };
  return {
    id,
    typeName: 'message',
    sequenceNumber: 1,
    createdAt,
    payload,
    photos: [],
    status: 'pending',
  };
}

it('separates messages at local midnight', () => {
  const messages = [
    buildMessage({ createdAt: getLocalTime(10, 0, 1) }),
    buildMessage({ createdAt: getLocalTime(9, 23, 59) }),
    buildMessage({ createdAt: getLocalTime(9, 8) }),
  ];

  const actual = buildThreadRows(messages, []).map((row) => row.kind);

  expect(actual).toEqual(['day', 'sent', 'sent', 'day', 'sent']);
});

it('starts with a message while older pages exist', () => {
  expect(buildThreadRows([buildMessage()], [], true)).toMatchObject([{ kind: 'sent' }]);
});

it("groups one sender's messages within five minutes", () => {
  const messages = [10, 4, 0].map((minute) =>
    buildMessage({ senderId: 'peer', createdAt: getLocalTime(9, 18, minute) }),
  );

  expect(buildThreadRows(messages, []).slice(1)).toMatchObject([
    { isLastOfGroup: false },
    { isLastOfGroup: true },
    { isLastOfGroup: true },
  ]);
});

it('shows a message once while it is both sent and queued', () => {
  const message = buildMessage();

  const actual = buildThreadRows([message], [buildQueuedMessage(message.id, message.createdAt)]);

  expect(actual.map((row) => row.kind)).toEqual(['day', 'sent']);
});

it('adds no earlier day for a write that was rejected long ago', () => {
  const message = buildMessage({ createdAt: getLocalTime(10, 9) });

  const actual = buildThreadRows([message], [buildQueuedMessage('write', getLocalTime(8, 9))]);

  expect(actual.map((row) => row.kind)).toEqual(['day', 'sent', 'queued']);
});

import type { InfiniteData } from '@tanstack/react-query';
import { buildMessage } from '../../../../test/messageBuilders';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import { applyMessage, messageCacheKeys, removeOutdatedMessages } from './messageCache';

const queryKey = messageCacheKeys.messages('peer');
const buildNumberedMessage = (sequenceNumber: number) =>
  buildMessage({ id: `message-${sequenceNumber}`, sequenceNumber });

function getSequenceNumbers() {
  const data = queryClient.getQueryData<InfiniteData<Schema<'MessagePage'>>>(queryKey);
  return data?.pages.flatMap((page) => page.items.map((message) => message.sequenceNumber));
}

beforeEach(() => {
  const page = { items: [5, 4].map(buildNumberedMessage), nextCursor: '4' };
  queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] });
});

afterEach(() => queryClient.clear());

it('orders messages that arrive out of order', () => {
  applyMessage('peer', buildNumberedMessage(7));
  applyMessage('peer', buildNumberedMessage(6));

  expect(getSequenceNumbers()).toEqual([7, 6, 5, 4]);
});

it('keeps one copy of a message that is reported twice', () => {
  applyMessage('peer', buildNumberedMessage(6));
  applyMessage('peer', buildNumberedMessage(6));

  expect(getSequenceNumbers()).toEqual([6, 5, 4]);
});

it('ignores the edit of a message whose page is not loaded', () => {
  applyMessage('peer', buildNumberedMessage(1));

  expect(getSequenceNumbers()).toEqual([5, 4]);
});

it.each([
  [true, undefined],
  [false, [5, 4]],
])(
  'with isReloadRequired %s, leaves %j of a thread that is not open',
  (isReloadRequired, expected) => {
    removeOutdatedMessages({ type: 'ready', lastEventId: 1, serverTime: '', isReloadRequired });

    expect(getSequenceNumbers()).toEqual(expected);
  },
);

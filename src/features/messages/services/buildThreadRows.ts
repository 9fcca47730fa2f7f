import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { Schema } from '../../../shared/api/schema';
import type { QueuedMessage } from './sendMessageWrite';

type Message = Schema<'Message'>;

interface SentRow {
  kind: 'sent';
  id: string;
  message: Message;
  /** The last of a run of messages that one user sent in quick succession. */
  isLastOfGroup: boolean;
}

export type ThreadRow =
  | SentRow
  | { kind: 'queued'; id: string; write: QueuedMessage }
  | { kind: 'day'; id: string; date: string };

const groupIntervalMinutes = 5;

function isSameGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.senderId === message.senderId &&
    isSameDay(nextMessage.createdAt, message.createdAt) &&
    differenceInMinutes(nextMessage.createdAt, message.createdAt) < groupIntervalMinutes
  );
}

/** The rows of a thread from top to bottom: sent messages, then queued ones, under their days. */
export function buildThreadRows(
  newestFirstMessages: readonly Message[],
  queuedMessages: readonly QueuedMessage[],
  hasOlderMessages = false,
): ThreadRow[] {
  const messages = [...newestFirstMessages].reverse();
  const rows: ThreadRow[] = [];
  // The list keeps its position by its first row, so that row must outlast loading an older page.
  let latestDate = hasOlderMessages ? messages[0]?.createdAt : undefined;

  function addRow(row: ThreadRow, date: string) {
    if (!latestDate || (!isSameDay(date, latestDate) && new Date(date) > new Date(latestDate))) {
      rows.push({ kind: 'day', id: `day/${row.id}`, date });
      latestDate = date;
    }
    rows.push(row);
  }

  messages.forEach((message, index) => {
    const isLastOfGroup = !isSameGroup(message, messages[index + 1]);
    addRow({ kind: 'sent', id: message.id, message, isLastOfGroup }, message.createdAt);
  });
  // The event of a sent message can arrive while its write is still in the queue.
  queuedMessages
    .filter((write) => !messages.some(({ id }) => id === write.id))
    .forEach((write) => addRow({ kind: 'queued', id: write.id, write }, write.createdAt));
  return rows;
}

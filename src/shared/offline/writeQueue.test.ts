import { buildImage } from '../../../test/builders';
import { createEnvironment, type Environment } from '../../../test/environment';
import { failWith } from '../../../test/fakeServer';
import { advanceTime, startServices } from '../../../test/startServices';
import { ApiError, type ApiErrorDetails } from '../api/apiError';
import { signOut } from '../session/signOut';
import { enqueueWrite, getQueuedWrites, retryWrite } from './writeQueue';
import { type QueuedWrite, registerWriteTypes } from './writeType';

const send = jest.fn<Promise<void>, [QueuedWrite<string>]>();
const noteWrite = { name: 'note', send, onSuccess: jest.fn() };
const likeWrite = { name: 'like', send, onSuccess: jest.fn(), getStateKey: () => 'post' };
const bulkWrite = { name: 'bulk', send, onSuccess: jest.fn(), isBulk: true };
let environment: Environment;

const getSentPayloads = () => send.mock.calls.map(([write]) => write.payload);

function failNextSend(details: Omit<ApiErrorDetails, 'message'>) {
  send.mockRejectedValueOnce(new ApiError({ message: details.code, ...details }));
}

async function createPhoto(id: string) {
  return { id, file: await environment.platform.files.keepImage(id), width: 4, height: 3 };
}

beforeEach(async () => {
  jest.useFakeTimers();
  send.mockReset();
  registerWriteTypes(noteWrite, likeWrite, bulkWrite);
  environment = await createEnvironment();
  await startServices();
});

it('sends the writes of an offline run once each and in order after a restart', async () => {
  await environment.setOnline(false);
  enqueueWrite(noteWrite, '1');
  enqueueWrite(noteWrite, 'image', [await createPhoto('photo')]);
  enqueueWrite(noteWrite, '3');

  await startServices();
  await environment.setOnline(true);
  enqueueWrite(noteWrite, '4');
  await advanceTime(60_000);

  expect(getSentPayloads()).toEqual(['1', 'image', '3', '4']);
});

it('repeats a write with the same id after a lost response', async () => {
  failNextSend({ code: 'network' });

  const id = enqueueWrite(noteWrite, 'Hello');
  await advanceTime(1_000);

  expect(send.mock.calls.map(([write]) => write.id)).toEqual([id, id]);
});

it('waits out a rate limit and keeps the order', async () => {
  failNextSend({ code: 'rateLimited', retryAfterSeconds: 40 });
  enqueueWrite(noteWrite, '1');
  enqueueWrite(noteWrite, '2');

  await advanceTime(39_999);
  expect(getSentPayloads()).toEqual(['1']);
  await advanceTime(1);
  expect(getSentPayloads()).toEqual(['1', '1', '2']);
});

it('sends writes of other types during a rate limit', async () => {
  failNextSend({ code: 'rateLimited', retryAfterSeconds: 40 });
  enqueueWrite(noteWrite, 'note');
  enqueueWrite(likeWrite, 'liked');

  await advanceTime(0);

  expect(getSentPayloads()).toEqual(['note', 'liked']);
});

it('sends other writes while a bulk write is in flight', async () => {
  send.mockReturnValueOnce(new Promise(() => undefined));
  enqueueWrite(bulkWrite, 'bulk 1');
  enqueueWrite(bulkWrite, 'bulk 2');
  enqueueWrite(noteWrite, 'note');

  await advanceTime(0);

  expect(getSentPayloads()).toEqual(['bulk 1', 'note']);
});

it('keeps a rejected write with its reason and sends the rest', async () => {
  failNextSend({ code: 'notFound' });
  enqueueWrite(noteWrite, '1');
  enqueueWrite(noteWrite, '2');

  await advanceTime(60_000);

  expect(getSentPayloads()).toEqual(['1', '2']);
  expect(getQueuedWrites()).toMatchObject([
    { payload: '1', status: 'rejected', reason: 'This is no longer available.' },
  ]);
});

it('sends only the last final state for a key', async () => {
  await environment.setOnline(false);
  enqueueWrite(likeWrite, 'liked');
  enqueueWrite(likeWrite, 'not liked');

  await environment.setOnline(true);

  expect(getSentPayloads()).toEqual(['not liked']);
});

it('drops a rejected final state', async () => {
  failNextSend({ code: 'notFound' });

  enqueueWrite(likeWrite, 'liked');
  await advanceTime(0);

  expect(getQueuedWrites()).toEqual([]);
});

it('uploads only the failed photo again on Retry', async () => {
  const { server } = environment;
  server.on('POST /media', (request) =>
    request.query.id === 'second' ? failWith(400, 'imageCorrupt')(request) : buildImage(),
  );
  const photos = [await createPhoto('first'), await createPhoto('second')];
  const id = enqueueWrite(noteWrite, 'Photos', photos);
  await advanceTime(0);
  server.on('POST /media', buildImage());

  retryWrite(id);
  await advanceTime(0);

  const actual = server.getRequests('POST /media').map((request) => request.query.id);
  expect(actual).toEqual(['first', 'second', 'second']);
});

it('deletes the photo files of a sent write', async () => {
  enqueueWrite(noteWrite, 'Photo', [await createPhoto('photo')]);

  await advanceTime(0);

  expect(environment.platform.files.keptImages.size).toBe(0);
});

it('does not send a write whose upload outlasts the session', async () => {
  environment.server.on('POST /media', () => signOut().then(() => buildImage()));

  enqueueWrite(noteWrite, 'Photo', [await createPhoto('photo')]);
  await advanceTime(0);

  expect(send).not.toHaveBeenCalled();
});

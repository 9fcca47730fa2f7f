import { createEnvironment, type Environment, sessionToken } from '../../../test/environment';
import { dropResponse, failWith } from '../../../test/fakeServer';
import { startServices } from '../../../test/startServices';
import { startSession } from '../session/session';
import { useSessionStore } from '../session/sessionStore';
import { api } from './client';

let environment: Environment;

beforeEach(async () => {
  environment = await createEnvironment();
  await startServices();
});

it('resolves with the response body', async () => {
  const expected = { contactEmail: 'help@example.com' };
  environment.server.on('GET /operator', expected);

  expect(await api.get('/operator')).toEqual(expected);
});

it('sends the session token', async () => {
  environment.server.on('GET /operator', {});

  await api.get('/operator');

  expect(environment.server.getRequests('GET /operator')[0].token).toBe(sessionToken);
});

it('encodes a path parameter', async () => {
  environment.server.on('PUT /notifications/{id}/read');

  await api.put('/notifications/{notificationId}/read', { path: { notificationId: '../me?' } });

  const [request] = environment.server.getRequests('PUT /notifications/{id}/read');
  expect(request.path.id).toBe('..%2Fme%3F');
});

it.each([
  ['a lost response', dropResponse, 'network'],
  ['status 500', failWith(500, 'internal'), 'internal'],
])('retries twice after %s', async (_, handler, expectedCode) => {
  environment.server.on('PUT /notifications/read', handler);

  await expect(api.put('/notifications/read')).rejects.toMatchObject({ code: expectedCode });

  expect(environment.server.getRequests('PUT /notifications/read')).toHaveLength(3);
});

it('rejects with the details of a refusal and does not retry it', async () => {
  environment.server.on('GET /operator', failWith(429, 'rateLimited', { retryAfterSeconds: 7 }));

  await expect(api.get('/operator')).rejects.toMatchObject({
    code: 'rateLimited',
    details: { retryAfterSeconds: 7 },
  });
  expect(environment.server.getRequests('GET /operator')).toHaveLength(1);
});

it('ends the session on status 401', async () => {
  environment.server.on('GET /operator', failWith(401, 'unauthenticated'));

  await expect(api.get('/operator')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', wasRevoked: true });
});

it('keeps a newer session when the token of an older one is refused', async () => {
  environment.server.on('GET /operator', async (request) => {
    await startSession({ token: 'newer-token', user: environment.account });
    return failWith(401, 'unauthenticated')(request);
  });

  await expect(api.get('/operator')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(useSessionStore.getState().token).toBe('newer-token');
});

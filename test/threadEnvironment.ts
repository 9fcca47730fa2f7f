import { fireEvent, screen } from '@testing-library/react-native';
import type { Schema } from '../src/shared/api/schema';
import { buildUser } from './builders';
import { createEnvironment, type Environment } from './environment';
import { buildConversation } from './messageBuilders';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export const sendRoute = 'POST /conversations/{userId}/messages';
export const readRoute = 'PUT /conversations/{userId}/read';
export const peer = buildUser();
export const conversation = buildConversation(peer);

/** An environment whose server has the user's conversation with `peer`. */
export async function createThreadEnvironment(): Promise<Environment> {
  const environment = await createEnvironment();
  environment.server.on(`GET /conversations/${peer.id}`, { peer, conversation });
  environment.server.on(readRoute);
  return environment;
}

export async function openThread(
  environment: Environment,
  messages: Schema<'Message'>[] = [],
): Promise<void> {
  environment.server.on('GET /conversations/{userId}/messages', { items: messages });
  await renderApp(environment, { route: `/messages/${peer.id}` });
  await screen.findByText(messages[0]?.text ?? 'Say hello');
}

export const getInput = () => screen.getByLabelText('Message');

export async function sendText(text: string): Promise<void> {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

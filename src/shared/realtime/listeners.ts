import { useEffect, useEffectEvent } from 'react';
import type { Unsubscribe } from '../../platform/subscription';
import type { Schema } from '../api/schema';

/** Creates listener functions for a union whose members are discriminated by `type`. */
function createDispatcher<Union extends { type: string }>() {
  type Listener<Type> = (member: Extract<Union, { type: Type }>) => void;
  const listeners = new Set<(member: Union) => void>();

  function dispatch(member: Union): void {
    Array.from(listeners).forEach((listener) => listener(member));
  }

  function addListener<Type extends Union['type']>(
    type: Type,
    listener: Listener<Type>,
  ): Unsubscribe {
    const filteredListener = (member: Union) => {
      if (member.type === type) {
        listener(member as Extract<Union, { type: Type }>);
      }
    };
    listeners.add(filteredListener);
    return () => listeners.delete(filteredListener);
  }

  return { dispatch, addListener };
}

/** Every message of the socket. `ready` arrives after each connect and reconnect. */
export const { dispatch: dispatchServerMessage, addListener: onServerMessage } =
  createDispatcher<Schema<'ServerMessage'>>();

/** Listens to one type of server message while the calling component is mounted. */
export function useServerMessage<Type extends Schema<'ServerMessage'>['type']>(
  type: Type,
  listener: (message: Extract<Schema<'ServerMessage'>, { type: Type }>) => void,
): void {
  const handleMessage = useEffectEvent(listener);
  useEffect(() => onServerMessage(type, (message) => handleMessage(message)), [type]);
}

/** The events of the durable user stream, each once and in order. */
export const { dispatch: dispatchUserEvent, addListener: onUserEvent } =
  createDispatcher<Schema<'UserEvent'>>();

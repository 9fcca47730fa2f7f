import { createBufferedEmitter } from './createBufferedEmitter';

it('keeps only the latest value that had no listener', () => {
  const emitter = createBufferedEmitter();
  const listener = jest.fn();
  emitter.emit('first');
  emitter.emit('second');
  emitter.subscribe(listener);
  expect(listener.mock.calls).toEqual([['second']]);
});

it('delivers a buffered value to one listener only', () => {
  const emitter = createBufferedEmitter();
  const laterListener = jest.fn();
  emitter.emit('first');
  emitter.subscribe(jest.fn());
  emitter.subscribe(laterListener);
  expect(laterListener).not.toHaveBeenCalled();
});

it('does not call a listener that has unsubscribed', () => {
  const emitter = createBufferedEmitter();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(listener);
  unsubscribe();
  emitter.emit('first');
  expect(listener).not.toHaveBeenCalled();
});

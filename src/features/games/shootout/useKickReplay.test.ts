import { act, renderHook } from '@testing-library/react-native';
import { flightMs, type Kick, useKickReplay } from './useKickReplay';

const goal: Kick = { isViewerShooter: true, shot: 'left', dive: 'right', outcome: 'goal' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderNewKick() {
  const { result, rerender } = renderHook(useKickReplay, { initialProps: [] as Kick[] });
  rerender([goal]);
  return result;
}

it('does not replay kicks from before the screen opened', () => {
  const { result } = renderHook(() => useKickReplay([goal]));

  expect(result.current).toEqual({ isReplaying: false, hasLanded: true, landedKicks: [goal] });
});

it('leaves a new kick out of the score until the ball lands', () => {
  const result = renderNewKick();
  expect(result.current.landedKicks).toEqual([]);

  act(() => jest.advanceTimersByTime(flightMs));

  expect(result.current).toEqual({ isReplaying: true, hasLanded: true, landedKicks: [goal] });
});

it('ends the replay after two seconds', () => {
  const result = renderNewKick();

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current.isReplaying).toBe(false);
});

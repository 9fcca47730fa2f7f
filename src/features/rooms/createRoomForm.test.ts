import { createRoomSchema, getDefaultStartTime } from './createRoomForm';

const values = { title: 'Derby preview', categoryId: 'match-day' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-27T12:05:00Z') }));

it.each([
  { isScheduled: true, time: '12:14:59', expected: false },
  { isScheduled: true, time: '12:15:00', expected: true },
  { isScheduled: false, time: '11:00:00', expected: true },
])(
  'validates $time with isScheduled $isScheduled as $expected',
  ({ isScheduled, time, expected }) => {
    const startTime = new Date(`2027-03-27T${time}Z`);
    expect(createRoomSchema.safeParse({ ...values, isScheduled, startTime }).success).toBe(
      expected,
    );
  },
);

it('suggests the first half hour that is 30 minutes ahead', () => {
  expect(getDefaultStartTime()).toEqual(new Date('2027-03-27T13:00:00Z'));
});

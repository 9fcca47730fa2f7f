import { getCountry, uses24HourClock } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ getCountry: jest.fn(), uses24HourClock: jest.fn() }));

it("returns the device's country as the region code", () => {
  jest.mocked(getCountry).mockReturnValue('PT');
  expect(locale.getRegionCode()).toBe('PT');
});

it('follows a change of the clock setting', () => {
  jest.mocked(uses24HourClock).mockReturnValueOnce(true).mockReturnValueOnce(false);
  expect([locale.uses24HourClock(), locale.uses24HourClock()]).toEqual([true, false]);
});

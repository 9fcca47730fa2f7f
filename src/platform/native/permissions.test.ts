import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps the result %s to %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValue(result);
  expect(await permissions.requestMicrophone()).toBe(expected);
});

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('requests the microphone permission of %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  await permissions.requestMicrophone();
  expect(request).toHaveBeenLastCalledWith(expected);
});

import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('copies the text unchanged', async () => {
  const expected = ' Goal! ⚽\n2–1 ';
  await clipboard.copyText(expected);
  expect(NativeClipboard.setString).toHaveBeenCalledWith(expected);
});

import { Share } from 'react-native';
import { share } from './share';

const link = 'floodlight://rooms/1';

it('shares a link as the message, the only field that Android sends', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await share.shareText(link);
  expect(Share.share).toHaveBeenLastCalledWith({ message: link });
});

it('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(share.shareText(link)).resolves.toBeUndefined();
});

it('rejects when the share sheet fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('no activity'));
  await expect(share.shareText(link)).rejects.toThrow('no activity');
});

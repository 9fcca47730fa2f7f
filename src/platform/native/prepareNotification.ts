import notifee, {
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification } from '../notifications';

/** notifee renders text as HTML on Android, and users' text must stay text. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Creates the Android channel if it is missing, and returns notifee's form of the notification. */
export async function prepareNotification(
  { id, title, body, targetRoute }: LocalNotification,
  channel: AndroidChannel,
  androidOptions?: NotificationAndroid,
): Promise<Notification> {
  await notifee.createChannel(channel);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { targetRoute },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...androidOptions,
    },
    ios: { sound: 'default' },
  };
}

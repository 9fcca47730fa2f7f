import clsx from 'clsx';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** An error beside the field or action that caused it. Renders nothing without `message`. */
export function ErrorText({ message, className }: { message?: string; className?: string }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" className={clsx('flex-row gap-1.5', className)}>
      <Icon name="alert-circle" size={18} color="destructive" />
      <Text variant="metaStrong" color="destructive" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

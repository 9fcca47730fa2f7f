import { View } from 'react-native';
import { Icon, type IconName } from '../../../../shared/components/Icon';
import { IconButton } from '../../../../shared/components/IconButton';
import { Text } from '../../../../shared/components/Text';

interface ComposerBannerProps {
  icon: IconName;
  title: string;
  text?: string;
  closeLabel: string;
  onClose: () => void;
}

export function ComposerBanner({ icon, title, text, closeLabel, onClose }: ComposerBannerProps) {
  return (
    <View className="flex-row items-center gap-3 rounded-row bg-cardBackground pl-3.5">
      <Icon name={icon} size={18} color="primary" />
      <View className="flex-1 py-2">
        <Text variant="metaStrong" color="primary" numberOfLines={1}>
          {title}
        </Text>
        {text ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {text}
          </Text>
        ) : null}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        iconSize={20}
        color="textTertiary"
        label={closeLabel}
        onPress={onClose}
      />
    </View>
  );
}

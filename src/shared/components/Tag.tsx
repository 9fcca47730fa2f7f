import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tint } from './Tint';

const containerClassName =
  'min-h-6 shrink flex-row items-center gap-1.5 overflow-hidden rounded-tag px-2';

interface TagProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Tag({ label, color = 'primary', icon }: TagProps) {
  return (
    <View className={containerClassName}>
      <Tint color={color} />
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="metaStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function LiveTag({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View className={containerClassName}>
      <Tint color="liveIndicator" />
      <View className="h-1.5 w-1.5 rounded-full bg-liveIndicator" />
      <Text variant="sectionLabel" color="liveIndicator" numberOfLines={1}>
        {label ?? t('live')}
      </Text>
    </View>
  );
}

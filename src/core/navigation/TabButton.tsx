import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../shared/components/CountBadge';
import { Glow } from '../../shared/components/Glow';
import { Icon } from '../../shared/components/Icon';
import { PressableScale } from '../../shared/components/PressableScale';
import { Text } from '../../shared/components/Text';
import { formatBadgeCount } from '../../shared/format/numbers';
import type { TabName } from '../../shared/navigation/types';

const tabIcons = {
  Feed: 'home',
  Forum: 'newspaper',
  Rooms: 'mic',
  Messages: 'chatbubble',
  Profile: 'person',
} as const;

interface TabButtonProps {
  name: TabName;
  isFocused: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({ name, isFocused, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isFocused ? 'primary' : 'textTertiary';

  return (
    <PressableScale
      role="tab"
      aria-selected={isFocused}
      aria-label={
        badgeCount > 0
          ? t('labelWithCount', { label, countText: formatBadgeCount(badgeCount) })
          : label
      }
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1"
    >
      <View className="items-center justify-center">
        {isFocused && <Glow size={54} color="primaryStrong" opacity={0.36} />}
        <Icon
          name={isFocused ? tabIcons[name] : `${tabIcons[name]}-outline`}
          size={24}
          color={color}
        />
        <CountBadge count={badgeCount} className="absolute -top-1.5 left-3.5" />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </PressableScale>
  );
}

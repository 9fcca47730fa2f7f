import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const rowClassName = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowContent({ title, subtitle, icon, isDestructive = false }: RowContentProps) {
  return (
    <>
      {icon && <IconTile icon={icon} size={36} color={isDestructive ? 'destructive' : 'primary'} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'destructive' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  value?: string;
  badgeCount?: number;
  onPress?: () => void;
}

/** A row for an unpadded `Card`. It shows a chevron if it has `onPress`. */
export function SettingsRow({ value, badgeCount = 0, onPress, ...content }: SettingsRowProps) {
  const children: ReactNode = (
    <>
      <RowContent {...content} />
      {value ? (
        <Text variant="bodySmall" color="textTertiary">
          {value}
        </Text>
      ) : null}
      <CountBadge count={badgeCount} />
    </>
  );
  if (!onPress) {
    return <View className={rowClassName}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(rowClassName, 'active:bg-controlBackground')}
    >
      {children}
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is a switch as a whole. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!value)}
      className={clsx(rowClassName, 'active:bg-controlBackground')}
    >
      <RowContent {...content} />
      <View className={clsx('w-12 rounded-full p-[3px]', value ? 'bg-primaryStrong' : 'bg-handle')}>
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-textPrimary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

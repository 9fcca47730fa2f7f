import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';
import { showSheet } from './sheetStore';

export interface MenuItem {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Runs as the menu closes. */
  onPress: () => void;
}

interface MenuOptions {
  title?: string;
  subtitle?: string;
  /** Content above the items, such as a `UserRow`. */
  header?: ReactNode;
  /** `false` and `undefined` are skipped, so an item can be written as `isOwn && { … }`. */
  items: (MenuItem | false | undefined)[];
}

function MenuRow({ label, icon, description, isDestructive, onPress }: MenuItem) {
  const closeSheet = useCloseSheet();
  const color = isDestructive ? 'destructive' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      onPress={() => {
        closeSheet();
        onPress();
      }}
      className="min-h-[52px] flex-row items-center gap-3.5 rounded-row bg-white/[0.04] px-4 py-2 active:bg-elevatedBackground"
    >
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
      </View>
    </Pressable>
  );
}

function MenuSheet({ title, subtitle, header, items }: MenuOptions) {
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('actions.more')} subtitle={subtitle} isTitleHidden={!title}>
      {header}
      {items.map((item) => (item ? <MenuRow key={item.label} {...item} /> : null))}
    </Sheet>
  );
}

export function showMenu(options: MenuOptions): void {
  showSheet(<MenuSheet {...options} />);
}

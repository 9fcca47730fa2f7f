import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** One choice in a vertical list, such as a report reason. */
export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
  role = 'radio',
}: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-row px-3 py-2 active:opacity-70',
        isSelected ? 'bg-primaryStrong/25' : 'bg-white/[0.04]',
      )}
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? (
          <Text variant="meta" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'textTertiary'}
      />
    </Pressable>
  );
}

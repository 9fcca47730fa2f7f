import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  text: string;
  /** What a screen reader says, such as "87 replies" for the text "87". */
  label?: string;
  color?: ColorName;
}

/** An icon beside a count or a short fact. */
export function IconLabel({ icon, text, label = text, color = 'textTertiary' }: IconLabelProps) {
  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-1">
      <Icon name={icon} size={18} color={color} />
      <Text variant="bodySmall" color={color}>
        {text}
      </Text>
    </View>
  );
}

import clsx from 'clsx';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx('flex-row rounded-full bg-backgroundInset p-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-9 flex-1 items-center justify-center rounded-full px-1',
              isSelected && 'bg-elevatedBackground',
            )}
          >
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** Wraps onto several lines, for forms. By default the row scrolls and has its own gutter. */
  isWrapping?: boolean;
}

export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
  className,
}: ChipRowProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {isWrapping ? (
        <View className="flex-row flex-wrap gap-2">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="flex-row gap-2 px-gutter py-1">{chips}</View>
        </ScrollView>
      )}
    </View>
  );
}

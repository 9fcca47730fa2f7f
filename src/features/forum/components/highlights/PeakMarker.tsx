import { View } from 'react-native';
import { Text } from '../../../../shared/components/Text';

/** The number that ties a peak of the chart to its entry. */
export function PeakMarker({ number }: { number: number }) {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
      <Text variant="metaStrong" color="textOnPrimary" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

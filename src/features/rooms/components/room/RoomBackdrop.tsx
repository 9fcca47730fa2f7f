import { View } from 'react-native';
import { Glow } from '../../../../shared/components/Glow';

/** The light from above. Render it before the header, so that it is behind the whole screen. */
export function RoomBackdrop() {
  return (
    <View className="pointer-events-none absolute inset-x-0 -top-[290px] items-center">
      <Glow size={620} opacity={0.85} />
    </View>
  );
}

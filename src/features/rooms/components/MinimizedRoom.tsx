import { View } from 'react-native';

/** Fills its parent, which is `layout.minimizedRoomHeight` high. */
export function MinimizedRoom() {
  return <View className="flex-1 rounded-bubble bg-highlightBackground" />;
}

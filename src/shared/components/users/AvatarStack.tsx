import { View } from 'react-native';
import { type ColorName, colors } from '../../theme/tokens';
import { Avatar, type AvatarUser } from './Avatar';

interface AvatarStackProps {
  users: readonly AvatarUser[];
  size?: number;
  maxCount?: number;
  /** The color behind the stack, which outlines each avatar. */
  surfaceColor?: ColorName;
}

export function AvatarStack({
  users,
  size = 34,
  maxCount = 3,
  surfaceColor = 'cardBackground',
}: AvatarStackProps) {
  return (
    <View className="flex-row">
      {users.slice(0, maxCount).map((user, index) => (
        <View
          key={user.id}
          className="rounded-full p-0.5"
          style={{
            marginLeft: index === 0 ? -2 : -size * 0.36,
            backgroundColor: colors[surfaceColor],
          }}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
}

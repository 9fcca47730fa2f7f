import { useState } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { resolveServerUrl } from '../../api/serverUrl';
import { getInitials, type NamedUser } from '../../format/users';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { avatarGradients, type ColorName, colors, fonts, shadows } from '../../theme/tokens';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface AvatarUser extends NamedUser {
  id: string;
  avatarUrl?: string;
}

interface AvatarProps {
  user: AvatarUser;
  size?: number;
  isSpeaking?: boolean;
  /** A static ring. Like the speaking ring, it is drawn outside `size`. */
  ringColor?: ColorName;
}

const minSizeForTwoInitials = 36;

function getAvatarGradient(userId: string) {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarGradients[checksum % avatarGradients.length] ?? avatarGradients[0];
}

function getRingStyle(color: ColorName): ViewStyle {
  return {
    position: 'absolute',
    top: -5,
    right: -5,
    bottom: -5,
    left: -5,
    borderRadius: 999,
    borderWidth: 2,
    borderColor: colors[color],
  };
}

function SpeakingRing() {
  const pulseStyle = usePulseStyle(0.45, 600);
  return (
    <Animated.View
      style={[getRingStyle('liveIndicator'), { boxShadow: shadows.live }, pulseStyle]}
    />
  );
}

/** Decorative: the name beside it, or the control around it, identifies the user. */
export function Avatar({ user, size = 40, isSpeaking = false, ringColor }: AvatarProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const initials = getInitials(user.displayName, size < minSizeForTwoInitials ? 1 : 2);
  const fontSize = Math.max(11, size * 0.36);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {ringColor && <View style={getRingStyle(ringColor)} />}
      {isSpeaking && <SpeakingRing />}
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-elevatedBackground">
        {!user.isDeleted && <Gradient colors={getAvatarGradient(user.id)} />}
        {initials ? (
          <Text
            color="white"
            allowFontScaling={false}
            style={{ fontFamily: fonts.headingExtraBold, fontSize, lineHeight: fontSize * 1.35 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} color={user.isDeleted ? 'textTertiary' : 'white'} />
        )}
        {user.avatarUrl && user.avatarUrl !== failedUrl ? (
          <Image
            source={{ uri: resolveServerUrl(user.avatarUrl) }}
            onError={() => setFailedUrl(user.avatarUrl)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
    </View>
  );
}

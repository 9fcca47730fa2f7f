import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, shadows } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { hideToast, useCurrentToastStore } from './toastStore';

const toneIcons = {
  success: { name: 'checkmark-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'destructive' },
  info: { name: 'information-circle', color: 'primary' },
  reward: { name: 'trophy', color: 'rewardAccent' },
} as const;

const shortDurationMs = 3500;
const longDurationMs = 6000;

/** Renders the toast of `showToast`. Without an action, touches pass through it to the header. */
export function ToastHost() {
  const toast = useCurrentToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    const isLong = toast.tone === 'error' || toast.action !== undefined;
    const timer = setTimeout(hideToast, isLong ? longDurationMs : shortDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, tone = 'success', action } = toast;

  return (
    <Animated.View
      key={message}
      entering={FadeInUp.duration(200)}
      style={{
        position: 'absolute',
        top: top + 2,
        left: layout.cardGap,
        right: layout.cardGap,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-bubble bg-elevatedBackground px-4"
        style={{ boxShadow: shadows.floating }}
      >
        <Icon {...toneIcons[tone]} size={22} />
        <Text variant="label" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            className="-mr-3"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

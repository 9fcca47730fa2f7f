import { View } from 'react-native';
import { type GradientColors, gradients } from '../theme/tokens';
import { Gradient } from './Gradient';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  colors?: GradientColors;
}

export function ProgressBar({ label, progress, colors = gradients.primary }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 rounded-full bg-elevatedBackground"
    >
      <View className="h-full" style={{ width: `${percent}%` }}>
        <Gradient colors={colors} direction="horizontal" className="rounded-full" />
      </View>
    </View>
  );
}

import type { IconName } from '../../shared/components/Icon';
import type { ColorName } from '../../shared/theme/tokens';
import type { Category } from './types';

export const categoryStyles: Record<Category['icon'], { icon: IconName; color: ColorName }> = {
  general: { icon: 'chatbubbles', color: 'accentPink' },
  matchDay: { icon: 'football', color: 'primary' },
  transfers: { icon: 'swap-horizontal', color: 'accentCoral' },
  tactics: { icon: 'git-network', color: 'accentTeal' },
  awayDays: { icon: 'bus', color: 'rewardAccent' },
  kits: { icon: 'shirt', color: 'accentViolet' },
};

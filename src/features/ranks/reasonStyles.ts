import type { Schema } from '../../shared/api/schema';
import type { IconName } from '../../shared/components/Icon';
import type { ColorName } from '../../shared/theme/tokens';

export const reasonStyles: Record<Schema<'PointReason'>, { icon: IconName; color: ColorName }> = {
  topic: { icon: 'newspaper', color: 'primary' },
  reply: { icon: 'chatbubble', color: 'accentTeal' },
  upvote: { icon: 'arrow-up', color: 'accentViolet' },
  gameWin: { icon: 'dice', color: 'accentCoral' },
  giftCode: { icon: 'gift', color: 'rewardAccent' },
};

import type { Schema } from '../../../shared/api/schema';
import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/theme/tokens';

export const outcomeStyles: Record<Schema<'GameOutcome'>, { icon: IconName; color: ColorName }> = {
  won: { icon: 'trophy', color: 'rewardAccent' },
  lost: { icon: 'shield-half', color: 'accentCoral' },
  drawn: { icon: 'reorder-two', color: 'primary' },
  abandoned: { icon: 'flag', color: 'textTertiary' },
};

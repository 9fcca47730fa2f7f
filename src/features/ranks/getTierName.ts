import { t } from 'i18next';

export function getTierName(tier: number): string {
  return t('ranks:tierNames', { returnObjects: true })[tier - 1] ?? t('common:rankTier', { tier });
}

import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../format/numbers';
import { Text } from '../Text';

export function CharacterCounter({ length, maxLength }: { length: number; maxLength: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="meta" color={length > maxLength ? 'destructive' : 'textTertiary'}>
      {t('characterCount', { length: formatNumber(length), maxLength: formatNumber(maxLength) })}
    </Text>
  );
}

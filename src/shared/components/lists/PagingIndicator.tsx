import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { Button } from '../Button';
import { Text } from '../Text';

interface PagingIndicatorProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The end of a list while another page loads, or after that failed. */
export function PagingIndicator({ isLoading, hasFailed, onRetry }: PagingIndicatorProps) {
  const { t } = useTranslation();

  if (isLoading) {
    return (
      <View className="h-16 justify-center">
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View className="h-16 flex-row items-center justify-center">
        <Text variant="meta">{t('states.nextPageFailed')}</Text>
        <Button variant="text" size="small" label={t('actions.retry')} onPress={onRetry} />
      </View>
    );
  }
  return null;
}

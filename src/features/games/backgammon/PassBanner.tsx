import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { shadows } from '../../../shared/theme/tokens';

/** Sits above the dice, which it leaves visible. */
export function PassBanner({ isOwn, opponentName }: { isOwn: boolean; opponentName: string }) {
  const { t } = useTranslation('games');
  const message = t('backgammon.pass');
  useAnnouncement(message);

  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-1/2 mb-8 items-center">
      <View
        role="status"
        className="max-w-[92%] flex-row items-center gap-3 rounded-bubble border border-warning/40 bg-floatingBackground py-3 pl-4 pr-5"
        style={{ boxShadow: shadows.floating }}
      >
        <Icon name="hand-left" size={26} color="warning" />
        <View className="shrink">
          <Text variant="rowTitleLarge" color="warning">
            {message}
          </Text>
          <Text variant="meta" color="textSecondary" numberOfLines={1}>
            {isOwn
              ? t('backgammon.viewerPasses', { name: opponentName })
              : t('backgammon.opponentPasses')}
          </Text>
        </View>
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../../shared/components/Icon';
import { EmptyState } from '../../../../shared/components/states/EmptyState';
import { useRoomListStore } from '../../store/roomListStore';
import type { LeaveReason } from '../../types';

export type DepartureKind = LeaveReason | 'full';

const appearances: Record<DepartureKind, { icon: IconName; canJoin: boolean }> = {
  left: { icon: 'headset-outline', canJoin: true },
  timedOut: { icon: 'cloud-offline-outline', canJoin: true },
  replaced: { icon: 'phone-portrait-outline', canJoin: true },
  full: { icon: 'people-outline', canJoin: true },
  removed: { icon: 'remove-circle-outline', canJoin: false },
  ended: { icon: 'flag-outline', canJoin: false },
  unavailable: { icon: 'eye-off-outline', canJoin: false },
};

export function DepartureState({ kind, onJoin }: { kind: DepartureKind; onJoin: () => void }) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const { icon, canJoin } = appearances[kind];

  const browseAction = {
    label: t('departure.browse'),
    onPress() {
      useRoomListStore.setState({ state: 'live', categoryId: undefined });
      navigation.navigate('Tabs', { screen: 'Rooms' }, { pop: true });
    },
  };

  return (
    <EmptyState
      icon={icon}
      title={t(`departure.${kind}.title`)}
      message={t(`departure.${kind}.message`)}
      action={
        canJoin ? { label: t('departure.join', { context: kind }), onPress: onJoin } : browseAction
      }
      secondaryAction={canJoin ? browseAction : undefined}
    />
  );
}

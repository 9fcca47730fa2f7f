import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { UserRow } from '../../../shared/components/users/UserRow';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { useOpenProfile } from '../../../shared/navigation/useOpenProfile';
import { createBlockItem } from '../../safety/components/createBlockItem';
import { createReportItem } from '../../safety/components/createReportItem';
import { useIsPeerTyping } from '../store/typingStore';

export function ThreadHeader({ peer }: { peer: Schema<'UserSummary'> }) {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const openProfile = useOpenProfile();
  const isTyping = useIsPeerTyping(peer.id);

  if (peer.isDeleted) {
    return (
      <DetailHeader>
        <UserRow user={peer} />
      </DetailHeader>
    );
  }

  function showThreadMenu() {
    showMenu({
      title: peer.displayName,
      items: [
        {
          label: t('thread.viewProfile'),
          icon: 'person-outline',
          onPress: () => openProfile(peer.id),
        },
        createReportItem(t('thread.report'), { type: 'user', id: peer.id }),
        createBlockItem(peer, closeScreen),
      ],
    });
  }

  const actions = (
    <>
      <IconButton
        icon="dice-outline"
        label={t('thread.challenge')}
        onPress={() => navigation.navigate('GamesLobby', { opponentId: peer.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={showThreadMenu}
      />
    </>
  );

  return (
    <DetailHeader actions={actions}>
      <UserRow
        user={peer}
        subtitle={isTyping ? t('thread.typing') : `@${peer.username}`}
        subtitleColor={isTyping ? 'primary' : 'textTertiary'}
      />
    </DetailHeader>
  );
}

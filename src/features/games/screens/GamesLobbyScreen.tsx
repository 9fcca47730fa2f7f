import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { OfflineState } from '../../../shared/components/states/OfflineState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { FriendChallenge } from '../components/FriendChallenge';
import { Lobby } from '../components/Lobby';

export function GamesLobbyScreen({ route }: ScreenProps<'GamesLobby'>) {
  const { t } = useTranslation('games');
  const isOnline = useIsOnline();
  const opponentId = route.params?.opponentId;
  const content = opponentId ? <FriendChallenge opponentId={opponentId} /> : <Lobby />;

  return (
    <Screen header={<DetailHeader title={t('title')} subtitle={t('subtitle')} />}>
      {isOnline ? content : <OfflineState message={t('offline')} />}
    </Screen>
  );
}

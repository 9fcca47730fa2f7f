import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/Button';
import { Notice } from '../../../../shared/components/Notice';
import { useIsOnline } from '../../../../shared/offline/useIsOnline';
import { useServerCountdown } from '../../hooks/useServerCountdown';
import { resumeAudioSession } from '../../services/audioSession';
import { useRoomStore } from '../../store/roomStore';
import type { Room } from '../../types';

const noticeClassName = 'mx-gutter mb-3';

function HostAwayNotice({ endsAt }: { endsAt: string }) {
  const { t } = useTranslation('rooms');
  const message = t('status.hostAway', { countdown: useServerCountdown(endsAt) });
  return <Notice icon="hourglass-outline" message={message} className={noticeClassName} />;
}

/** The most urgent condition of the room, if there is one. */
export function RoomNotices({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const isOnline = useIsOnline();
  const isReconnecting = useRoomStore((state) => state.connection === 'reconnecting');
  const isInterrupted = useRoomStore((state) => state.isInterrupted);
  const endsAt = useRoomStore((state) => state.roster.status.endsAt);

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={t('status.offline')}
        className={noticeClassName}
      />
    );
  }
  if (isReconnecting) {
    return <Notice icon="sync" message={t('status.reconnecting')} className={noticeClassName} />;
  }
  if (isInterrupted) {
    return (
      <Notice
        icon="call-outline"
        message={t('status.interrupted')}
        className={noticeClassName}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('status.resume')}
            onPress={() => resumeAudioSession(room)}
            className="-mr-3"
          />
        }
      />
    );
  }
  return endsAt ? <HostAwayNotice endsAt={endsAt} /> : null;
}

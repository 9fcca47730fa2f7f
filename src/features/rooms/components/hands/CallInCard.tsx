import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { IconTile } from '../../../../shared/components/IconTile';
import { Text } from '../../../../shared/components/Text';
import { getFirstName } from '../../../../shared/format/users';
import { useCommand } from '../../hooks/useCommand';
import { useRaisedHands } from '../../hooks/useRaisedHands';
import { extendCallIn, startNextCallIn } from '../../services/hostTools';
import { selectCanModerate, useRoomStore } from '../../store/roomStore';
import { listSpeakers } from '../../store/roster';

function CallInActions({ roomId, hasCaller }: { roomId: string; hasCaller: boolean }) {
  const { t } = useTranslation('rooms');
  const isQueueEmpty = useRoomStore((state) => state.roster.handQueue.length === 0);
  const nextSubject = useRaisedHands(roomId)?.[0]?.subject;
  const extension = useCommand(() => extendCallIn(roomId));
  const nextCallIn = useCommand(() => startNextCallIn(roomId));
  return (
    <>
      {nextSubject && !isQueueEmpty ? (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {t('callIns.nextSubject', { subject: nextSubject })}
        </Text>
      ) : null}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          label={t('callIns.extend')}
          accessibilityLabel={t('callIns.extendLabel')}
          isDisabled={!hasCaller}
          isBusy={extension.isPending}
          onPress={extension.run}
        />
        <Button
          size="small"
          icon="play-skip-forward"
          label={t('callIns.next')}
          isDisabled={isQueueEmpty}
          isBusy={nextCallIn.isPending}
          onPress={nextCallIn.run}
          className="flex-1"
        />
      </View>
    </>
  );
}

/** Renders nothing while timed call-ins are off. */
export function CallInCard({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const seconds = useRoomStore((state) => state.roster.status.callInSeconds);
  const canModerate = useRoomStore(selectCanModerate);
  const caller = useRoomStore(
    (state) => listSpeakers(state.roster).find(({ speakingUntil }) => speakingUntil)?.user,
  );
  if (!seconds) {
    return null;
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="timer-outline" color="rewardAccent" size={40} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {caller ? t('callIns.onAir', { name: getFirstName(caller) }) : t('callIns.noCaller')}
          </Text>
          <Text variant="meta">{t('callIns.summary', { seconds })}</Text>
        </View>
      </View>
      {canModerate && <CallInActions roomId={roomId} hasCaller={caller !== undefined} />}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../shared/components/Icon';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { RaiseHandSheet } from '../components/hands/RaiseHandSheet';
import { closeMicrophone, openMicrophone } from '../services/microphone';
import { lowerHand, raiseHand } from '../services/participation';
import { selectOwnParticipant, selectOwnRole, useRoomStore } from '../store/roomStore';

interface MainControl {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  isHighlighted: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function useHandControl(roomId: string): MainControl {
  const { t } = useTranslation('rooms');
  const isRaised = useRoomStore((state) => selectOwnParticipant(state)?.handRaised ?? false);
  const isDisabled = useRoomStore((state) => !selectOwnParticipant(state));
  const callInSeconds = useRoomStore((state) => state.roster.status.callInSeconds);

  function toggleHand() {
    if (isRaised) {
      lowerHand(roomId).catch(showErrorToast);
    } else if (callInSeconds) {
      showSheet(<RaiseHandSheet roomId={roomId} callInSeconds={callInSeconds} />);
    } else {
      raiseHand(roomId).catch(showErrorToast);
    }
  }

  return {
    label: t(isRaised ? 'hands.lower' : 'hands.raise'),
    icon: isRaised ? 'hand-right' : 'hand-right-outline',
    isHighlighted: !isRaised,
    isDisabled,
    onPress: toggleHand,
  };
}

function useMicrophoneControl(roomId: string): MainControl {
  const { t } = useTranslation('rooms');
  const microphone = useRoomStore((state) => state.microphone);
  const isMutedByHost = useRoomStore((state) => selectOwnParticipant(state)?.mutedByHost ?? false);
  const hasAudio = useRoomStore(
    (state) => state.connection === 'connected' && !state.isInterrupted,
  );
  const isOff = microphone === 'off';

  return {
    label: t(`microphone.${isMutedByHost ? 'mutedByHost' : microphone}`),
    accessibilityLabel: microphone === 'on' ? t('microphone.onLabel') : undefined,
    icon: isOff ? 'mic-off' : 'mic',
    isHighlighted: !isOff,
    isDisabled: isMutedByHost || !hasAudio,
    onPress: () => (isOff ? void openMicrophone(roomId) : closeMicrophone(roomId)),
  };
}

/** The user's main action in a room: the hand for a listener, the microphone for anyone else. */
export function useMainControl(roomId: string): MainControl {
  const isListener = useRoomStore(selectOwnRole) === 'listener';
  const handControl = useHandControl(roomId);
  const microphoneControl = useMicrophoneControl(roomId);
  return isListener ? handControl : microphoneControl;
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../../../shared/components/OptionRow';
import { Sheet } from '../../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../../shared/components/sheet/sheetContext';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { useCloseSheetOnLeave } from '../../hooks/useCloseSheetOnLeave';
import { setCallInSeconds } from '../../services/hostTools';
import { useRoomStore } from '../../store/roomStore';

const durations = [undefined, 60, 90, 120] as const;

export function CallInSheet({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const closeSheet = useCloseSheet();
  const callInSeconds = useRoomStore((state) => state.roster.status.callInSeconds);
  const { mutate, variables, isPending, isSuccess } = useMutation({
    mutationFn: (seconds: (typeof durations)[number]) => setCallInSeconds(roomId, seconds),
    onSuccess: closeSheet,
    onError: showErrorToast,
  });
  const selectedSeconds = isPending || isSuccess ? variables : callInSeconds;
  useCloseSheetOnLeave();

  return (
    <Sheet title={t('callIns.title')} subtitle={t('callIns.description')}>
      <View role="radiogroup" aria-label={t('callIns.title')} className="gap-2">
        {durations.map((seconds) => (
          <OptionRow
            key={seconds ?? 0}
            label={seconds ? t('callIns.seconds', { seconds }) : t('callIns.off')}
            isSelected={seconds === selectedSeconds}
            onPress={() => mutate(seconds)}
          />
        ))}
      </View>
    </Sheet>
  );
}

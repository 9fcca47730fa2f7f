import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { fieldLimits } from '../../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../../shared/api/getErrorMessage';
import { Button } from '../../../../shared/components/Button';
import { createTextSchema } from '../../../../shared/components/forms/createTextSchema';
import { FormTextField } from '../../../../shared/components/forms/FormTextField';
import { Sheet } from '../../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../../shared/components/sheet/sheetContext';
import { useCloseSheetOnLeave } from '../../hooks/useCloseSheetOnLeave';
import { raiseHand } from '../../services/participation';

const schema = z.object({ subject: createTextSchema(fieldLimits.roomHandSubject) });

interface RaiseHandSheetProps {
  roomId: string;
  callInSeconds: number;
}

export function RaiseHandSheet({ roomId, callInSeconds }: RaiseHandSheetProps) {
  const { t } = useTranslation('rooms');
  const closeSheet = useCloseSheet();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { subject: '' },
  });
  useCloseSheetOnLeave();

  const submit = handleSubmit(({ subject }) =>
    raiseHand(roomId, subject).then(closeSheet, (error: unknown) =>
      setError('subject', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet
      title={t('hands.subjectTitle')}
      subtitle={t('hands.subjectMessage', { seconds: callInSeconds })}
    >
      <FormTextField
        control={control}
        name="subject"
        label={t('hands.subject')}
        placeholder={t('hands.subjectPlaceholder')}
        maxLength={fieldLimits.roomHandSubject.max}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <Button
        icon="hand-right-outline"
        label={t('hands.joinQueue')}
        isBusy={formState.isSubmitting}
        onPress={() => void submit()}
        className="mt-2"
      />
    </Sheet>
  );
}

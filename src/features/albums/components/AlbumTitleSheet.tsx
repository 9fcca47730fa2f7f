import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { createTextSchema } from '../../../shared/components/forms/createTextSchema';
import { FormTextField } from '../../../shared/components/forms/FormTextField';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../shared/components/sheet/sheetContext';

interface AlbumTitleSheetProps {
  heading: string;
  submitLabel: string;
  initialTitle?: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit: (title: string) => Promise<void>;
}

const titleSchema = z.object({ title: createTextSchema(fieldLimits.albumTitle) });

export function AlbumTitleSheet({
  heading,
  submitLabel,
  initialTitle = '',
  onSubmit,
}: AlbumTitleSheetProps) {
  const { t } = useTranslation('albums');
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(titleSchema),
    defaultValues: { title: initialTitle },
  });

  const submitTitle = handleSubmit(async ({ title }) => {
    try {
      await onSubmit(title);
      closeSheet();
    } catch (error) {
      setError('title', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet title={heading}>
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label={t('titleLabel')}
        placeholder={t('titlePlaceholder')}
        maxLength={fieldLimits.albumTitle.max}
        enterKeyHint="done"
        onSubmitEditing={() => void submitTitle()}
      />
      <Button
        label={submitLabel}
        isBusy={formState.isSubmitting}
        onPress={() => void submitTitle()}
        className="mt-2"
      />
    </Sheet>
  );
}

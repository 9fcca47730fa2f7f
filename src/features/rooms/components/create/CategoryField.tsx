import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../../shared/api/getErrorMessage';
import { Button } from '../../../../shared/components/Button';
import { ChipRow } from '../../../../shared/components/ChipRow';
import { ErrorText } from '../../../../shared/components/forms/ErrorText';
import { Section } from '../../../../shared/components/Section';
import { Skeleton, SkeletonGroup } from '../../../../shared/components/states/Skeleton';
import type { CreateRoomValues } from '../../createRoomForm';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';

export function CategoryField({ control }: { control: Control<CreateRoomValues> }) {
  const { t } = useTranslation(['rooms', 'common']);
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const { options, query } = useCategoryOptions();
  const { isPending, refetch } = query;
  const error = options ? null : query.error;

  return (
    <Section title={t('create.category')}>
      {isPending && (
        <SkeletonGroup count={3} className="flex-row">
          <Skeleton className="h-9 w-24 rounded-full" />
        </SkeletonGroup>
      )}
      {options && (
        <ChipRow
          isWrapping
          label={t('create.category')}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <ErrorText message={error ? getErrorMessage(error) : fieldState.error?.message} />
      {error && (
        <Button
          variant="secondary"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => void refetch()}
          className="self-start"
        />
      )}
    </Section>
  );
}

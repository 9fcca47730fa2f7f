import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../../shared/api/apiError';
import { createId } from '../../../shared/api/createId';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { createRoomSchema, getDefaultStartTime, type CreateRoomValues } from '../createRoomForm';
import { createRoom } from '../services/roomsApi';
import type { CreateRoomParams } from '../types';

export function useCreateRoomForm({ topicId, ...defaults }: CreateRoomParams = {}) {
  // One id for the form, so a retry after a lost response creates no second room.
  const [id] = useState(createId);
  const form = useForm<CreateRoomValues>({
    resolver: zodResolver(createRoomSchema),
    defaultValues: {
      title: Array.from(defaults.title ?? '')
        .slice(0, fieldLimits.roomTitle.max)
        .join(''),
      categoryId: defaults.categoryId ?? '',
      isScheduled: defaults.isScheduled ?? false,
      startTime: getDefaultStartTime(),
    },
  });

  const creation = useMutation({
    mutationFn: ({ title, categoryId, isScheduled, startTime }: CreateRoomValues) => {
      const scheduledAt = isScheduled ? startTime.toISOString() : undefined;
      return createRoom({ id, title, categoryId, topicId, scheduledAt });
    },
    onError(error) {
      const isTimeError = hasErrorCode(error, 'scheduleTooSoon', 'scheduleTooLate');
      form.setError(isTimeError ? 'startTime' : 'root', { message: getErrorMessage(error) });
    },
  });

  return {
    form,
    submit: () => void form.handleSubmit((values) => creation.mutate(values))(),
    isPending: creation.isPending,
    createdRoom: creation.data,
  };
}

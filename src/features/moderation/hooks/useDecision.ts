import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../../shared/api/apiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { type Decision, describeOutcome, getActionType, type QueueEntry } from '../decisions';
import { decideReport } from '../services/moderationApi';
import { removeFromQueue } from './useModerationQueries';

/** Resolves once the report is closed, by `decision` or earlier by another moderator. */
async function closeReport({ id, targetType }: QueueEntry, decision: Decision): Promise<void> {
  try {
    await decideReport(id, decision);
    showToast(describeOutcome({ ...decision, type: getActionType(decision), targetType }));
  } catch (error) {
    if (!hasErrorCode(error, 'reportAlreadyHandled')) {
      throw error;
    }
    showToast(getErrorMessage(error), { tone: 'info' });
  }
  removeFromQueue(id);
}

/** `onClosed` does not run if the component has unmounted. */
export function useDecision(entry: QueueEntry, onClosed?: () => void) {
  const mutation = useMutation({
    mutationFn: (decision: Decision) => closeReport(entry, decision),
    onError: showErrorToast,
  });

  return {
    submitDecision: (decision: Decision) => mutation.mutate(decision, { onSuccess: onClosed }),
    pendingType: mutation.isPending ? getActionType(mutation.variables) : undefined,
  };
}

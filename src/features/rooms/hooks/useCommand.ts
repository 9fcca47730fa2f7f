import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../../shared/components/toast/toastStore';

/** Wraps a request for a button: it reports its pending state, and a failure becomes a toast. */
export function useCommand(command: () => Promise<unknown>) {
  const { mutate, isPending } = useMutation({ mutationFn: command, onError: showErrorToast });
  return { run: () => mutate(), isPending };
}

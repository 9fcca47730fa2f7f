import { getPlatform } from '../../../platform/platform';
import { queryClient } from '../../../shared/api/queryClient';

export const alertPermissionKey = ['alertPermission'];

/** Call it after an action that explains the prompt. The system prompts the first time only. */
export async function requestAlertPermission(): Promise<boolean> {
  const isGranted = await getPlatform().notifications.requestPermission();
  queryClient.setQueryData(alertPermissionKey, isGranted);
  return isGranted;
}

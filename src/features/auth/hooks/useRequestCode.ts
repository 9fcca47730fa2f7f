import { useMutation } from '@tanstack/react-query';
import type { Schema } from '../../../shared/api/schema';
import { requestCode } from '../services/authApi';

/** `mutate(phone)` sends a code. Pass the result to `CodeForm`. */
export function useRequestCode(purpose: Schema<'CodePurpose'>) {
  return useMutation({ mutationFn: (phone: string) => requestCode(phone, purpose) });
}

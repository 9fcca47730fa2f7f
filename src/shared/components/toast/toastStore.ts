import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../../api/getErrorMessage';

export type ToastTone = 'success' | 'error' | 'info' | 'reward';

interface ToastOptions {
  /** `success` by default. */
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows the result of an action for a few seconds, in place of the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

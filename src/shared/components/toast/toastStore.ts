import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../../api/getErrorMessage';

interface ToastOptions {
  /** `success` by default. */
  tone?: 'success' | 'error' | 'info' | 'reward';
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastOptions {
  message: string;
}

export const useCurrentToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows the result of an action for a few seconds, in place of the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useCurrentToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

export function hideToast(): void {
  useCurrentToastStore.setState({ toast: undefined });
}

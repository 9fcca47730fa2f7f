import { getPlatform } from '../../platform/platform';
import { showErrorToast, showToast } from '../components/toast/toastStore';

/** Copies `text` to the clipboard, and shows `successMessage` or the failure in a toast. */
export function copyText(text: string, successMessage: string): void {
  getPlatform()
    .clipboard.copyText(text)
    .then(() => showToast(successMessage), showErrorToast);
}

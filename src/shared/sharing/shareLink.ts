import { getPlatform } from '../../platform/platform';
import { showErrorToast } from '../components/toast/toastStore';
import { createLinkUrl } from '../navigation/openRoute';

/** Opens the system's share sheet with the link to `targetRoute`, on a line below `title`. */
export function shareLink(targetRoute: string, title?: string): void {
  const url = createLinkUrl(targetRoute);
  getPlatform()
    .share.shareText(title ? `${title}\n${url}` : url)
    .catch(showErrorToast);
}

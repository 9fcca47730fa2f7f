import { getPlatform } from '../../platform/platform';

/** Makes a URL of the contract, such as an avatar's, absolute. */
export function resolveServerUrl(relativeUrl: string): string {
  return getPlatform().serverUrl + relativeUrl;
}

import type { Subscribe } from './subscription';

export interface Network {
  /** Reports whether the device is online: once soon after subscribing, then on each change. */
  subscribe: Subscribe<boolean>;
}

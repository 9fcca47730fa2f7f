export interface Share {
  /** Opens the system's share sheet. Resolves also when the user dismisses it. */
  shareText: (text: string) => Promise<void>;
}

export interface Permissions {
  /** Prompts if the system still allows it. Resolves with whether the permission is granted. */
  requestMicrophone: () => Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}

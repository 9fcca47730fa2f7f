/** Keeps the session token in the system's keystore. */
export interface Keychain {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

interface ImportMeta {
  readonly env: {
    /** The server's origin, such as `http://127.0.0.1:8080`. */
    readonly VITE_SERVER_URL?: string;
  };
}

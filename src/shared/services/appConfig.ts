export interface AppConfig {
  /** Origin of the API server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

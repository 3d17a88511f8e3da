export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens the nearest page to the health permissions that the system allows. */
  openHealthSettings(): Promise<void>;
  /** Opens the store page that installs or updates Health Connect. */
  openHealthStoreListing(): Promise<void>;
}

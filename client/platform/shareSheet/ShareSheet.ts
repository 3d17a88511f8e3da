export interface ShareSheet {
  shareLink(url: string): Promise<void>;
  /** `fileUri` is a PNG file. */
  shareImage(fileUri: string): Promise<void>;
}

export interface UploadRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  /** `sentBytes` may include the multipart framing. */
  onProgress(sentBytes: number): void;
  signal: AbortSignal;
}

export interface Uploader {
  /**
   * PUTs the file as the multipart field `file`. Resolves with any HTTP status, and rejects when
   * the connection fails or `signal` aborts.
   */
  uploadFile(request: UploadRequest): Promise<{ status: number }>;
}

export interface RandomAccessFile {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileStore {
  openFile(uri: string): Promise<RandomAccessFile>;
  /** Opens a file that Metro bundled; `assetModule` is the value of its import. */
  openBundledAsset(assetModule: number): Promise<RandomAccessFile>;
  /** Returns the URI of the new file. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Deletes staged files, exported clips, resized photos and picked documents. */
  clearTemporaryFiles(): Promise<void>;
  /** Moves a file into persistent storage without reading it into memory. */
  persistFile(sourceUri: string, fileName: string): Promise<void>;
  /** The URI can change between launches, so store `fileName` instead. */
  getPersistentUri(fileName: string): string;
  /** Does nothing when the file is absent. */
  deleteFile(uri: string): Promise<void>;
}

import type { FileStore, RandomAccessFile } from '@/platform/files/FileStore';

const TEMPORARY_PREFIX = 'memory://temporary/';
const PERSISTENT_PREFIX = 'memory://persistent/';

export function createMemoryFile(bytes: Uint8Array): RandomAccessFile {
  return {
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: () => undefined,
  };
}

export async function readAllBytes(files: FileStore, uri: string): Promise<Uint8Array> {
  const file = await files.openFile(uri);
  try {
    return await file.read(0, file.sizeBytes);
  } finally {
    file.close();
  }
}

/** An in-memory file system. */
export class FakeFileStore implements FileStore {
  /** File contents by URI. */
  readonly contents = new Map<string, Uint8Array>();
  /** Bundled file contents by asset module. */
  readonly bundledAssets = new Map<number, Uint8Array>();

  listTemporaryUris(): string[] {
    return [...this.contents.keys()].filter((uri) => uri.startsWith(TEMPORARY_PREFIX));
  }

  async openFile(uri: string): Promise<RandomAccessFile> {
    const bytes = this.contents.get(uri);
    if (!bytes) throw new Error(`uri=${uri} does not exist`);
    return createMemoryFile(bytes);
  }

  async openBundledAsset(assetModule: number): Promise<RandomAccessFile> {
    const bytes = this.bundledAssets.get(assetModule);
    if (!bytes) throw new Error(`assetModule=${assetModule} is not in bundledAssets`);
    return createMemoryFile(bytes);
  }

  async writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const uri = TEMPORARY_PREFIX + fileName;
    this.contents.set(uri, bytes);
    return uri;
  }

  async clearTemporaryFiles(): Promise<void> {
    this.listTemporaryUris().forEach((uri) => this.contents.delete(uri));
  }

  async persistFile(sourceUri: string, fileName: string): Promise<void> {
    const bytes = await readAllBytes(this, sourceUri);
    this.contents.delete(sourceUri);
    this.contents.set(this.getPersistentUri(fileName), bytes);
  }

  getPersistentUri(fileName: string): string {
    return PERSISTENT_PREFIX + fileName;
  }

  async deleteFile(uri: string): Promise<void> {
    this.contents.delete(uri);
  }
}

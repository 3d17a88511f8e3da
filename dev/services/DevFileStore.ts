import { Asset } from 'expo-asset';

import type { SqlConnection } from '@/platform/database/CacheDatabase';
import type { RandomAccessFile } from '@/platform/files/FileStore';

import { openDevDatabase } from './devDatabase';
import { downloadFile, openRemoteFile } from './openRemoteFile';
import { createMemoryFile, FakeFileStore, readAllBytes } from '../fakes/FakeFileStore';

async function openFileDatabase(): Promise<SqlConnection> {
  const database = await openDevDatabase('dev-files.db');
  await database.execAsync('CREATE TABLE IF NOT EXISTS files (uri TEXT PRIMARY KEY, bytes BLOB)');
  return database;
}

/** Adds URLs, Metro's assets and persistence across reloads to the in-memory file system. */
export class DevFileStore extends FakeFileStore {
  /** Without range requests, opening an asset downloads all of it. */
  private readonly openedAssets = new Map<string, RandomAccessFile>();
  private database: Promise<SqlConnection> | null = null;

  override async openFile(uri: string): Promise<RandomAccessFile> {
    if (this.isPersistentUri(uri)) return createMemoryFile(await this.readPersistentFile(uri));
    return uri.startsWith('memory:') ? super.openFile(uri) : downloadFile(uri);
  }

  override async openBundledAsset(assetModule: number): Promise<RandomAccessFile> {
    const { uri } = Asset.fromModule(assetModule);
    const file = this.openedAssets.get(uri) ?? (await openRemoteFile(uri));
    this.openedAssets.set(uri, file);
    return file;
  }

  override async persistFile(sourceUri: string, fileName: string): Promise<void> {
    const uri = this.getPersistentUri(fileName);
    const bytes = await readAllBytes(this, sourceUri);
    const database = await this.getDatabase();
    await database.runAsync('REPLACE INTO files VALUES (?, ?)', [uri, bytes]);
    await this.deleteFile(sourceUri);
  }

  override async deleteFile(uri: string): Promise<void> {
    if (!this.isPersistentUri(uri)) return super.deleteFile(uri);
    await (await this.getDatabase()).runAsync('DELETE FROM files WHERE uri = ?', [uri]);
  }

  private isPersistentUri(uri: string): boolean {
    return uri.startsWith(this.getPersistentUri(''));
  }

  private getDatabase(): Promise<SqlConnection> {
    return (this.database ??= openFileDatabase());
  }

  private async readPersistentFile(uri: string): Promise<Uint8Array> {
    const database = await this.getDatabase();
    const [row] = await database.getAllAsync<{ bytes: Uint8Array }>(
      'SELECT bytes FROM files WHERE uri = ?',
      [uri],
    );
    if (!row) throw new Error(`uri=${uri} does not exist`);
    return row.bytes;
  }
}

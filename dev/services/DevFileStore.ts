import { Asset } from 'expo-asset';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { RandomAccessFile } from '@/platform/files/FileStore';

import { createMemoryFile, FakeFileStore, readAllBytes } from '../fakes/FakeFileStore';
import { downloadFile, openRemoteFile } from './openRemoteFile';

/** The size of a stored row, and so of the reads that expo-sqlite's web worker transfers. */
const CHUNK_BYTES = 512 * 1024;

async function openFileDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('dev-files.db');
  await database.execAsync('CREATE TABLE IF NOT EXISTS chunks (uri TEXT, bytes BLOB)');
  return database;
}

/** Adds URLs, Metro's assets and persistence across reloads to the in-memory file system. */
export class DevFileStore extends FakeFileStore {
  private database: Promise<SQLiteDatabase> | null = null;

  override async openFile(uri: string): Promise<RandomAccessFile> {
    if (this.isPersistentUri(uri)) return createMemoryFile(await this.readPersistentFile(uri));
    return uri.startsWith('memory:') ? super.openFile(uri) : downloadFile(uri);
  }

  override openBundledAsset(assetModule: number): Promise<RandomAccessFile> {
    return openRemoteFile(Asset.fromModule(assetModule).uri);
  }

  override async persistFile(sourceUri: string, fileName: string): Promise<void> {
    const uri = this.getPersistentUri(fileName);
    const bytes = await readAllBytes(this, sourceUri);
    await this.deleteFile(uri);
    const database = await this.getDatabase();
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.slice(offset, offset + CHUNK_BYTES);
      await database.runAsync('INSERT INTO chunks VALUES (?, ?)', [uri, chunk]);
    }
    await this.deleteFile(sourceUri);
  }

  override async deleteFile(uri: string): Promise<void> {
    if (!this.isPersistentUri(uri)) return super.deleteFile(uri);
    await (await this.getDatabase()).runAsync('DELETE FROM chunks WHERE uri = ?', [uri]);
  }

  private isPersistentUri(uri: string): boolean {
    return uri.startsWith(this.getPersistentUri(''));
  }

  private getDatabase(): Promise<SQLiteDatabase> {
    return (this.database ??= openFileDatabase());
  }

  private async readPersistentFile(uri: string): Promise<Uint8Array> {
    const database = await this.getDatabase();
    const rows = await database.getAllAsync<{ bytes: Uint8Array }>(
      'SELECT bytes FROM chunks WHERE uri = ? ORDER BY rowid',
      [uri],
    );
    if (rows.length === 0) throw new Error(`uri=${uri} does not exist`);
    const bytes = new Uint8Array(rows.reduce((sum, row) => sum + row.bytes.length, 0));
    rows.forEach((row, index) => bytes.set(row.bytes, index * CHUNK_BYTES));
    return bytes;
  }
}

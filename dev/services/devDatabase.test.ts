import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from '@/platform/database/CacheDatabase';

import { openDevDatabase } from './devDatabase';
import { FakeCacheDatabase } from '../fakes/FakeCacheDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Like expo-sqlite in a browser, gives every BLOB of a result the bytes of the last one. */
async function mockBrowserDatabase(): Promise<void> {
  const connection = await new FakeCacheDatabase().open();
  async function getAllAsync(sql: string, parameters: SqlValue[]) {
    const rows = await connection.getAllAsync<{ bytes: SqlValue }>(sql, parameters);
    return rows.map((row) =>
      row.bytes instanceof Uint8Array ? { ...row, bytes: rows.at(-1)?.bytes } : row,
    );
  }
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ ...connection, getAllAsync } as unknown as SQLiteDatabase);
}

it('returns the BLOB of every row intact and in order', async () => {
  await mockBrowserDatabase();
  const database = await openDevDatabase('test.db');
  await database.execAsync(
    "CREATE TABLE items (id, bytes); INSERT INTO items VALUES (1, x'00ff'), (2, x'10')",
  );

  const rows = await database.getAllAsync('SELECT * FROM items WHERE id > ? ORDER BY id DESC', [0]);

  expect(rows).toEqual([
    { id: 2, bytes: Uint8Array.of(0x10) },
    { id: 1, bytes: Uint8Array.of(0x00, 0xff) },
  ]);
});

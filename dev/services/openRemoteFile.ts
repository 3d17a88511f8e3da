import type { RandomAccessFile } from '@/platform/files/FileStore';

import { createMemoryFile } from '../fakes/FakeFileStore';

const PARTIAL_CONTENT_STATUS = 206;

async function fetchFile(url: string, range?: string): Promise<Response> {
  const response = await fetch(url, {
    headers: range === undefined ? {} : { Range: `bytes=${range}` },
  });
  if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
  return response;
}

async function readBody(response: Response): Promise<Uint8Array> {
  return new Uint8Array(await response.arrayBuffer());
}

/** Reads any URL that `fetch` accepts (`http:`, `blob:`, `data:`, `file:`) into memory. */
export async function downloadFile(url: string): Promise<RandomAccessFile> {
  return createMemoryFile(await readBody(await fetchFile(url)));
}

/** Reads by range where the server supports it, and otherwise keeps the whole response. */
export async function openRemoteFile(url: string): Promise<RandomAccessFile> {
  const response = await fetchFile(url, '0-1');
  const body = await readBody(response);
  if (response.status !== PARTIAL_CONTENT_STATUS) return createMemoryFile(body);

  const sizeBytes = Number(response.headers.get('Content-Range')?.split('/')[1]);
  return {
    sizeBytes,
    async read(offset, length) {
      const end = Math.min(offset + length, sizeBytes);
      if (offset >= end) return new Uint8Array();
      return readBody(await fetchFile(url, `${offset}-${end - 1}`));
    },
    close: () => undefined,
  };
}

import { strToU8 } from 'fflate';

import type { FileStore } from '@/platform/files/FileStore';
import type { ApiConnection } from '@/platform/Services';
import type { Uploader, UploadRequest } from '@/platform/upload/Uploader';

import { readAllBytes } from './FakeFileStore';

const BOUNDARY = 'safelight-7f3c9a1e5b8d4f60';

/** Written out because React Native's `Blob`, and so its `FormData`, does not accept bytes. */
function encodeMultipartBody(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const header = strToU8(
    `--${BOUNDARY}\r\n` +
      'Content-Disposition: form-data; name="file"; filename="object"\r\n' +
      'Content-Type: application/octet-stream\r\n\r\n',
  );
  const footer = strToU8(`\r\n--${BOUNDARY}--\r\n`);
  const body = new Uint8Array(header.length + bytes.length + footer.length);
  body.set(header);
  body.set(bytes, header.length);
  body.set(footer, header.length + bytes.length);
  return body;
}

/** Uploads a file of `files` through `api.fetch`, and reports progress once, at the end. */
export class FakeUploader implements Uploader {
  constructor(
    private readonly files: FileStore,
    private readonly api: ApiConnection,
  ) {}

  async uploadFile(request: UploadRequest): Promise<{ status: number }> {
    const body = encodeMultipartBody(await readAllBytes(this.files, request.fileUri));
    const { status } = await this.api.fetch(
      new Request(request.url, {
        method: 'PUT',
        headers: {
          ...request.headers,
          'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
        },
        body,
        signal: request.signal,
      }),
    );
    request.onProgress(body.length);
    return { status };
  }
}

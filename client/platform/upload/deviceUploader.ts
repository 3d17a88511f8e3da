import { File, UploadType } from 'expo-file-system';

import type { Uploader } from './Uploader';

export const deviceUploader: Uploader = {
  async uploadFile({ url, fileUri, headers, onProgress, signal }) {
    const { status } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      // The default session on iOS waits up to seven days for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
      signal,
    });
    return { status };
  },
};

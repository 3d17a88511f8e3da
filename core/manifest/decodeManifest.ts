import { DecodeUTF8, Gunzip } from 'fflate';
import * as z from 'zod/mini';

import { ManifestFormatError, ManifestSizeError, ManifestVersionError } from './errors';
import { assertManifestSize } from './limits';
import { MANIFEST_VERSION, manifestSchema, type Manifest } from './schema';

/** DEFLATE expands at most 1,032 times, so the size limit is exceeded by at most 17 MB. */
const INPUT_CHUNK_BYTES = 16 * 1024;

const versionSchema = z.object({ version: z.number() });

/** Counts the output as it is produced, because the size in the gzip trailer can be false. */
function decompressText(compressed: Uint8Array): string {
  let text = '';
  let outputBytes = 0;
  const decoder = new DecodeUTF8((chunk) => {
    text += chunk;
  });
  const gunzip = new Gunzip((chunk, isFinal) => {
    outputBytes += chunk.length;
    assertManifestSize(outputBytes);
    decoder.push(chunk, isFinal);
  });
  for (let offset = 0; offset < compressed.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    gunzip.push(compressed.subarray(offset, end), end >= compressed.length);
  }
  return text;
}

function parseJson(compressed: Uint8Array): unknown {
  try {
    return JSON.parse(decompressText(compressed));
  } catch (error) {
    if (error instanceof ManifestSizeError) throw error;
    throw new ManifestFormatError('manifest is not gzipped JSON', { cause: error });
  }
}

/** @throws ManifestVersionError, ManifestSizeError or ManifestFormatError */
export function decodeManifest(compressed: Uint8Array): Manifest {
  const json = parseJson(compressed);
  const version = versionSchema.safeParse(json).data?.version;
  if (version !== undefined && version > MANIFEST_VERSION) {
    throw new ManifestVersionError(
      `version=${version} exceeds MANIFEST_VERSION=${MANIFEST_VERSION}`,
    );
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    const path = result.error.issues[0].path.join('.');
    throw new ManifestFormatError(`manifest is invalid at path=${path}`, { cause: result.error });
  }
  return result.data;
}

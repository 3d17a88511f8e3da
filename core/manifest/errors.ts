/** The manifest was written by a later release than the reader. */
export class ManifestVersionError extends Error {
  override name = 'ManifestVersionError';
}

export class ManifestSizeError extends Error {
  override name = 'ManifestSizeError';
}

/** The bytes are not gzipped JSON that matches the schema. */
export class ManifestFormatError extends Error {
  override name = 'ManifestFormatError';
}

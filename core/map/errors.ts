export type MapArchiveErrorCode =
  | 'notPmtiles'
  | 'unsupportedVersion'
  | 'truncated'
  | 'raster'
  | 'unsupportedEncoding'
  | 'otherSchema'
  | 'noStreets'
  | 'corrupt';

export class MapArchiveError extends Error {
  override readonly name = 'MapArchiveError';

  constructor(
    readonly code: MapArchiveErrorCode,
    readonly archiveId: string,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`archiveId=${archiveId}: ${detail}`, options);
  }
}

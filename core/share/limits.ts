/** The server enforces these three limits; the app applies them before it uploads. */
export const MAX_SHARE_BYTES = 300_000_000;
export const MAX_SHARE_OBJECT_COUNT = 2000;
export const MAX_OBJECT_BYTES = 8 * 1024 * 1024;

export const MAX_CLIP_DURATION_S = 60;
export const MAX_PHOTO_EDGE_PX = 2048;
/** The native cipher does not stream, so a clip is encrypted in parts of this size. */
export const CLIP_PART_BYTES = 4 * 1024 * 1024;

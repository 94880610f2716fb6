export const MAX_FRAME_BYTES = 4096;
export const OVERSIZED_FRAME_TEXT = 'Reading is longer than 4 KB. Check the reader’s line ending.';
/** The length to which `rawValue` is cut for a frame that cannot be decoded. */
export const ERROR_PREVIEW_LENGTH = 64;

const NDEF_ERROR_TEXTS = {
  cancelled: 'Cancelled',
  readOnly: 'Tag is read-only',
  tooLarge: 'Too long for this tag',
  writeFailed: 'Write failed, hold tag steady',
  readFailed: 'Read failed, hold tag steady',
  notNdef: 'Tag is not formatted for NDEF',
  malformed: 'Tag data is damaged or incomplete',
  readerUnavailable: 'Reader is not responding',
};

export type NdefErrorCode = keyof typeof NDEF_ERROR_TEXTS;

/** `message` is text for the user. The code `cancelled` ends an operation and is not shown. */
export class NdefError extends Error {
  constructor(
    readonly code: NdefErrorCode,
    options?: ErrorOptions,
  ) {
    super(NDEF_ERROR_TEXTS[code], options);
    this.name = 'NdefError';
  }
}

/** Returns `error` if it is an `NdefError`, and otherwise wraps it with `fallbackCode`. */
export function toNdefError(error: unknown, fallbackCode: NdefErrorCode): NdefError {
  return error instanceof NdefError ? error : new NdefError(fallbackCode, { cause: error });
}

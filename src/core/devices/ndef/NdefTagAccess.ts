export interface NdefRecord {
  kind: 'text' | 'uri';
  /** The text, or the whole URI. */
  payload: string;
}

/** Each operation waits for a tag, and rejects with an `NdefError`. */
export interface NdefTagAccess {
  /** Resolves to the tag's text and URI records, which may be none. */
  readNdef(signal: AbortSignal): Promise<NdefRecord[]>;
  /** Replaces the tag's message with `record`. */
  writeNdef(record: NdefRecord, signal: AbortSignal): Promise<void>;
}

/** A value that passed its device's protocol and parser. */
export interface ValueReading {
  kind: 'value';
  /** The frame as received: text, or spaced hex for a binary protocol. */
  rawValue: string;
  parsedValue: string;
  /** Shown after `parsedValue` in the toast and the log; never posted. */
  unit?: string;
  /** Replaces `parsedValue` in a number input: `12.375` for `12 3/8`. */
  decimalValue?: string;
}

/** A frame that the operator must be told about and that never becomes a value. */
export interface ErrorReading {
  kind: 'error';
  rawValue: string;
  errorText: string;
  /** The unit of a weight that was refused for its unit. Test read offers to switch to it. */
  receivedUnit?: string;
}

export type Reading = ValueReading | ErrorReading;

// The package ships no types. These cover what the app reads.
declare module 'gs1-barcode-parser-mod' {
  export interface ParsedElement {
    ai: string;
    /** The element's data as encoded. */
    raw: string;
    /** Empty unless the element is a date. */
    isoDate: string;
  }

  /** Throws on an unknown application identifier or truncated data. */
  export function parseBarcode(barcode: string): { parsedCodeItems: ParsedElement[] };
}

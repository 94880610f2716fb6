/** The serialization of an opaque origin, such as that of `about:blank`. */
const OPAQUE_ORIGIN = 'null';

/** Returns the origin of `url`. Android reports an opaque sender as `null`, which is no URL. */
export function getOrigin(url: string): string {
  try {
    return new URL(url).origin;
  } catch {
    return OPAQUE_ORIGIN;
  }
}

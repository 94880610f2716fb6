/** The literal segments between the `*` wildcards of a pattern. */
export type Glob = readonly string[];

export function compileGlob(pattern: string): Glob {
  return pattern.split('*');
}

/** Never backtracks: the leftmost occurrence of a segment leaves the most text for the next. */
export function matchesGlob(glob: Glob, text: string): boolean {
  const prefix = glob[0] ?? '';
  if (glob.length === 1) return text === prefix;
  const suffix = glob[glob.length - 1] ?? '';
  if (!text.startsWith(prefix) || !text.endsWith(suffix)) return false;

  let offset = prefix.length;
  for (let index = 1; index < glob.length - 1; index += 1) {
    const segment = glob[index] ?? '';
    const segmentOffset = text.indexOf(segment, offset);
    if (segmentOffset === -1) return false;
    offset = segmentOffset + segment.length;
  }
  return offset <= text.length - suffix.length;
}

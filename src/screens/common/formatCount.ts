/** Returns "No rules", "1 rule" or "2 rules" for the `noun` "rule". */
export function formatCount(count: number, noun: string): string {
  return `${count === 0 ? 'No' : count} ${noun}${count === 1 ? '' : 's'}`;
}

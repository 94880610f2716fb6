const HIGHLIGHT_DURATION_MS = 15_000;
const HIGHLIGHT_STYLE = { outline: '3px solid #1D55E8', outlineOffset: '2px' };

/** Outlines `field` for a while. An animation leaves the page's markup unchanged. */
export function highlightField(field: HTMLElement): void {
  field.scrollIntoView({ block: 'center' });
  field.animate([HIGHLIGHT_STYLE, HIGHLIGHT_STYLE], HIGHLIGHT_DURATION_MS);
}

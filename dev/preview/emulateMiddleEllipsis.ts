const VALUE_SELECTOR = '[data-testid="mono-value"]';

// A pseudo-element draws the shortened text, so React's text node and the layout stay unchanged.
const STYLE_SHEET = `
  [data-shortened] { -webkit-text-fill-color: transparent; position: relative; }
  [data-shortened]::after {
    content: attr(data-shortened);
    position: absolute;
    inset: 0;
    white-space: pre;
    -webkit-text-fill-color: currentcolor;
  }`;

/** Draws `MonoValue` as a phone does. react-native-web ignores `ellipsizeMode="middle"`. */
export function emulateMiddleEllipsis(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: STYLE_SHEET }),
  );
  const resizeObserver = new ResizeObserver((entries) => entries.forEach(shortenValue));
  // Observing an element again reports it after the next layout, even if its size is unchanged.
  new MutationObserver(() => {
    resizeObserver.disconnect();
    document.querySelectorAll(VALUE_SELECTOR).forEach((element) => resizeObserver.observe(element));
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

function shortenValue({ target }: ResizeObserverEntry): void {
  target.removeAttribute('data-shortened');
  if (target.scrollWidth <= target.clientWidth) return;
  const characters = Array.from(target.textContent);
  const visibleCount =
    Math.floor((characters.length * target.clientWidth) / target.scrollWidth) - 1;
  const head = characters.slice(0, Math.ceil(visibleCount / 2));
  const tail = characters.slice(characters.length - Math.floor(visibleCount / 2));
  target.setAttribute('data-shortened', [...head, '…', ...tail].join(''));
}

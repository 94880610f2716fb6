import { readImageUrl, readStyleSheet } from './readResources';

const OMITTED_TAGS = /^(script|noscript|template|base|meta|object|embed|source)$/;
const VOID_TAGS = /^(area|br|col|hr|img|input|link|track|wbr)$/;
/** Event handlers, and the attributes that `getCurrentAttributes` supplies or supersedes. */
const OMITTED_ATTRIBUTES = /^(on.*|checked|selected|srcset|srcdoc|loading|autoplay)$/;
const SCRIPT_URL = /^ *javascript:/i;
/** The URL parser ignores these characters. */
const URL_WHITESPACE = /[\t\n\r]/g;

/** Serializes `source` as it looks now, as static HTML that needs neither its URL nor scripts. */
export function createSnapshot(source: Document): string {
  // Without a doctype the snapshot stays in quirks mode, like its source.
  const doctype = source.compatMode === 'BackCompat' ? '' : '<!doctype html>';
  return (
    `${doctype}<meta charset="utf-8"><base href="${escapeHtml(source.baseURI)}">` +
    '<style>html{-webkit-print-color-adjust:exact;print-color-adjust:exact}</style>' +
    serializeRoot(source)
  );
}

function serializeRoot(root: Document | ShadowRoot): string {
  return serializeChildren(root) + (root.adoptedStyleSheets ?? []).map(serializeSheet).join('');
}

function serializeChildren(parent: Node): string {
  let html = '';
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.TEXT_NODE) html += escapeHtml((node as Text).data);
    else if (node.nodeType === Node.ELEMENT_NODE) html += serializeElement(node as Element);
  }
  return html;
}

function serializeElement(element: Element): string {
  const { localName, shadowRoot } = element;
  if (OMITTED_TAGS.test(localName)) return '';
  if (localName === 'style' || localName === 'link') {
    const { sheet } = element as HTMLStyleElement;
    return sheet ? serializeSheet(sheet) : '';
  }

  const tagName = localName === 'canvas' ? 'img' : localName;
  const startTag = `<${tagName}${serializeAttributes(element)}>`;
  if (VOID_TAGS.test(tagName)) return startTag;

  const shadowHtml = shadowRoot
    ? `<template shadowrootmode="open">${serializeRoot(shadowRoot)}</template>`
    : '';
  // The parser drops a textarea's first line break.
  const content =
    localName === 'textarea'
      ? `\n${escapeHtml((element as HTMLTextAreaElement).value)}`
      : serializeChildren(element);
  return `${startTag}${shadowHtml}${content}</${tagName}>`;
}

function serializeAttributes(element: Element): string {
  const currentAttributes = getCurrentAttributes(element);
  let html = '';
  for (const name of element.getAttributeNames()) {
    const value = element.getAttribute(name) ?? '';
    if (name in currentAttributes || OMITTED_ATTRIBUTES.test(name)) continue;
    // Custom elements can mirror their password field's value in an attribute.
    if (name === 'value' && element.getAttribute('type') === 'password') continue;
    if (!SCRIPT_URL.test(value.replace(URL_WHITESPACE, '')))
      html += ` ${name}="${escapeHtml(value)}"`;
  }
  for (const [name, value] of Object.entries(currentAttributes)) {
    if (value !== null) html += ` ${name}="${escapeHtml(value)}"`;
  }
  return html;
}

/** Returns the state that lives in properties, as attributes. `null` removes an attribute. */
function getCurrentAttributes(element: Element): Record<string, string | null> {
  switch (element.localName) {
    case 'input': {
      const { type, value, checked, autocomplete } = element as HTMLInputElement;
      // A revealed password has the type "text". A hidden input is not part of the picture.
      const isSecret = /password|hidden/.test(type + autocomplete);
      return { value: isSecret ? null : value, checked: checked ? '' : null };
    }
    case 'option':
      return { selected: (element as HTMLOptionElement).selected ? '' : null };
    case 'img':
    case 'canvas': {
      // An embedded image loses its pixel density, and a canvas its style rules, so the displayed
      // size is stated. An image that only print styles show has none.
      const image = element as HTMLImageElement | HTMLCanvasElement;
      const { width, height } = getComputedStyle(image);
      const size = image.clientWidth > 0 ? `width:${width};height:${height};` : '';
      return { src: readImageUrl(image), style: size + image.style.cssText };
    }
    case 'iframe':
    case 'frame': {
      const { contentDocument } = element as HTMLIFrameElement;
      return { src: null, srcdoc: contentDocument && createSnapshot(contentDocument) };
    }
    default:
      return {};
  }
}

function serializeSheet(sheet: CSSStyleSheet): string {
  // "\/" is a CSS escape, so a string in the sheet cannot close the element.
  return `<style>${readStyleSheet(sheet).replace(/<\//g, '<\\/')}</style>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

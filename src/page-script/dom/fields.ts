// `instanceof` is false for an element of another frame, so these predicates test names.

export type TextControl = HTMLInputElement | HTMLTextAreaElement;

export const FIELD_SELECTOR = 'input,textarea,select,[contenteditable]';

const TEXT_INPUT_TYPES = ['text', 'search', 'tel', 'url', 'email', 'password', 'number'];
const DATE_INPUT_TYPES = ['date', 'datetime-local', 'month', 'week', 'time'];
const MAX_LABEL_LENGTH = 40;

export function isInput(element: Element): element is HTMLInputElement {
  return element.localName === 'input';
}

export function isTextArea(element: Element): element is HTMLTextAreaElement {
  return element.localName === 'textarea';
}

export function isSelect(element: Element): element is HTMLSelectElement {
  return element.localName === 'select';
}

export function isDateInput(element: Element): boolean {
  return isInput(element) && DATE_INPUT_TYPES.includes(element.type);
}

/** Tells whether `element` is a textarea, or an input that a person types into. */
export function isTextControl(element: Element): element is TextControl {
  if (isInput(element)) return TEXT_INPUT_TYPES.includes(element.type) || isDateInput(element);
  return isTextArea(element);
}

export function isEditor(element: Element): boolean {
  return (element as HTMLElement).isContentEditable && !element.matches('input,textarea,select');
}

export function isField(element: Element): boolean {
  return isTextControl(element) || isSelect(element) || isEditor(element);
}

export function isPasswordInput(element: Element): boolean {
  return isInput(element) && element.type === 'password';
}

/** Tells whether `field` is disabled or read-only. */
export function isLocked(field: Element): boolean {
  return field.matches(':disabled') || (isTextControl(field) && field.readOnly);
}

export function getFieldText(field: Element): string {
  return isTextControl(field) || isSelect(field) ? field.value : getEditableText(field);
}

/** An empty editor shows a placeholder that is not editable, and holds a zero-width filler. */
function getEditableText(node: Node): string {
  if (node.nodeType === Node.TEXT_NODE) return removeFillers((node as Text).data);
  if (!(node as HTMLElement).isContentEditable) return '';
  return [...node.childNodes].map(getEditableText).join('');
}

export function removeFillers(text: string): string {
  return text.replace(/[\u200b\ufeff]/g, '');
}

/** Tells whether the page has cleared or replaced `field`, and so has taken its value. */
export function isConsumed(field: Element): boolean {
  return !field.isConnected || getFieldText(field) === '';
}

/** Returns the name by which a person knows `field`, or an empty string. */
export function getFieldLabel(field: Element): string {
  const label = (field as HTMLInputElement).labels?.[0];
  // A label that wraps its control also holds the control's options or text.
  const labelText = [...(label?.childNodes ?? [])]
    .filter((node) => !node.contains(field))
    .map((node) => node.textContent)
    .join('');
  const candidates = [
    labelText,
    ...['aria-label', 'placeholder', 'name'].map((name) => field.getAttribute(name)),
  ];
  const text = candidates.find((candidate) => candidate?.trim()) ?? '';
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_LABEL_LENGTH);
}

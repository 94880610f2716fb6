import type { PickedField } from '../../core/bridge/messages/inspectionMessages';
import { findTarget } from '../dom/findTarget';
import { isAuthoredId, isAuthoredName } from './generatedNames';

const NAME_ATTRIBUTES = ['name', 'formcontrolname', 'data-testid', 'data-test', 'data-name'];
/** These change with the page's language, so they are tried after the ID. */
const LABEL_ATTRIBUTES = ['aria-label', 'label', 'placeholder', 'title'];
const MAX_ATTRIBUTE_LENGTH = 60;

/**
 * Returns the most stable selector that a delivery resolves to `field`, one of `pageFields`.
 * It uses no classes: they are often generated, or reflect a state such as focus.
 */
export function createSelector(
  field: Element,
  pageFields: Element[],
): Pick<PickedField, 'selector' | 'quality'> {
  const findsField = (selector: string): boolean => findTarget(selector) === field;
  const findsOnlyField = (selector: string): boolean =>
    findsField(selector) &&
    pageFields.every(
      (other) => other === field || !listOwners(other).some((owner) => owner.closest(selector)),
    );

  const owners = listOwners(field);
  const attributeSelectors = owners.flatMap(listAttributeSelectors);
  const attributeSelector = attributeSelectors.find(findsOnlyField);
  if (attributeSelector) return { selector: attributeSelector, quality: 'stable' };

  const scopedSelector = owners.flatMap(listScopedSelectors).find(findsOnlyField);
  if (scopedSelector) return { selector: scopedSelector, quality: 'stable' };

  const paths = owners.map(createPositionalSelector);
  const candidates = [...attributeSelectors, ...paths];
  const selector = paths.find(findsOnlyField) ?? candidates.find(findsField);
  if (selector) return { selector, quality: 'positional' };
  return { selector: candidates[0] ?? field.localName, quality: 'ambiguous' };
}

/** Returns `element` and the shadow hosts and frames around it, each of which can stand for it. */
function listOwners(element: Element): Element[] {
  const root = element.getRootNode();
  if (root === document) return [element];
  const owner =
    root.nodeType === Node.DOCUMENT_NODE
      ? (root as Document).defaultView?.frameElement
      : (root as ShadowRoot).host;
  return owner ? [element, ...listOwners(owner)] : [element];
}

function listAttributeSelectors(element: Element): string[] {
  const listSelectors = (names: string[]): string[] =>
    names.flatMap((name) => {
      const value = element.getAttribute(name) ?? '';
      if (!isStableAttribute(name, value)) return [];
      return `${CSS.escape(element.localName)}[${name}="${value.replace(/["\\]/g, '\\$&')}"]`;
    });
  const idSelectors = isAuthoredId(element.id) ? [`#${element.id}`] : [];
  // A random ID can resemble a word, so it precedes the name only if the name confirms it.
  return [
    ...(element.id === element.getAttribute('name') ? idSelectors : []),
    ...listSelectors(NAME_ATTRIBUTES),
    ...idSelectors,
    ...listSelectors(LABEL_ATTRIBUTES),
  ];
}

function isStableAttribute(name: string, value: string): boolean {
  if (value.length > MAX_ATTRIBUTE_LENGTH || !/^.+$/.test(value)) return false;
  return (
    LABEL_ATTRIBUTES.includes(name) || (NAME_ATTRIBUTES.includes(name) && isAuthoredName(value))
  );
}

/** Returns selectors that name `element` within each named ancestor, nearest first. */
function listScopedSelectors(element: Element): string[] {
  const ownSelector = listAttributeSelectors(element)[0] ?? CSS.escape(element.localName);
  const selectors: string[] = [];
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    selectors.push(...listAttributeSelectors(ancestor).map((scope) => `${scope} ${ownSelector}`));
  }
  return selectors;
}

/** Returns the path from the nearest ancestor with an authored ID, or else from the root. */
function createPositionalSelector(element: Element): string {
  const { localName, parentElement, parentNode } = element;
  const siblings = [...(parentNode?.children ?? [])].filter(
    (other) => other.localName === localName,
  );
  const position = siblings.length > 1 ? `:nth-of-type(${siblings.indexOf(element) + 1})` : '';
  const step = CSS.escape(localName) + position;
  if (!parentElement || localName === 'body') return step;
  const parentPath = isAuthoredId(parentElement.id)
    ? `#${parentElement.id}`
    : createPositionalSelector(parentElement);
  return `${parentPath} > ${step}`;
}

import { finder } from '@medv/finder';
import type { PickedField } from '../../core/bridge/messages/inspectionMessages';
import { findTarget } from '../dom/findTarget';
import { isAuthoredId, isAuthoredName } from './generatedNames';

const NAME_ATTRIBUTES = ['name', 'formcontrolname', 'data-testid', 'data-test', 'data-name'];
/** These change with the page's language, so they are tried after the ID. */
const LABEL_ATTRIBUTES = ['aria-label', 'label', 'placeholder', 'title'];
const MAX_ATTRIBUTE_LENGTH = 60;
const MAX_PATH_CHECKS = 1000;

/** Returns the most stable selector that a delivery resolves to `field`, one of `pageFields`. */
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

  const paths = owners.flatMap(listPathSelectors);
  const namedPath = paths.find(
    (path) => /[#[]/.test(path) && !path.includes(':nth-') && findsOnlyField(path),
  );
  if (namedPath) return { selector: namedPath, quality: 'stable' };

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

/** Uses no classes: they are often generated, or reflect a state such as focus. */
function listPathSelectors(element: Element): string[] {
  try {
    return [
      finder(element, {
        root: element.getRootNode() as Element,
        idName: isAuthoredId,
        className: () => false,
        attr: isStableAttribute,
        maxNumberOfPathChecks: MAX_PATH_CHECKS,
      }),
    ];
  } catch {
    // finder throws if no path is unique, which is possible at the top of a shadow root.
    return [];
  }
}

import { isLocked, isSelect } from '../dom/fields';
import { findTarget } from '../dom/findTarget';
import { moveFocus } from '../dom/focus';
import type { SearchRoot } from '../dom/searchRoots';
import { waitUntil } from '../dom/waiting';
import type { PageActivity } from './PageActivity';

const NEXT_FIELD_TIMEOUT_MS = 1000;

interface OpenChain {
  ruleId: string;
  nextSelector: string;
  url: string;
  /** `null` until the page has rendered it. */
  field: HTMLElement | null;
  /** The operator edited or left the field. */
  isInterrupted: boolean;
}

/** Remembers that a rule's `nextSelector` field is waiting for the next scan. */
export class Chain {
  #openChain: OpenChain | null = null;
  readonly #activity: PageActivity;

  constructor(activity: PageActivity) {
    this.#activity = activity;
  }

  /** Returns the ID of the rule whose second field is still waiting. */
  getRuleId(): string | null {
    const chain = this.#openChain;
    if (!chain) return null;
    if (chain.isInterrupted || chain.url !== location.href) return null;
    if (chain.field?.isConnected === false) {
      const replacement = findTarget(chain.nextSelector);
      if (replacement) this.#watchField(replacement);
      else this.close();
    }
    return this.#openChain?.ruleId ?? null;
  }

  open(ruleId: string, nextSelector: string): void {
    this.#openChain = {
      ruleId,
      nextSelector,
      url: location.href,
      field: null,
      isInterrupted: false,
    };
  }

  close(): void {
    this.#openChain = null;
  }

  /** Focuses the second field, which the page may render or enable only after the first is filled. */
  async focusField(): Promise<void> {
    const findField = (): HTMLElement | null => {
      const field = this.#openChain && findTarget(this.#openChain.nextSelector);
      return field && !isLocked(field) ? field : null;
    };
    await waitUntil(() => this.#activity.isNavigating || !!findField(), NEXT_FIELD_TIMEOUT_MS);
    const field = findField();
    if (!field) return;
    moveFocus(field);
    this.#watchField(field);
  }

  /** Returns a function that undoes the interruptions from now on: a scan's own keys are no edit. */
  createCheckpoint(): () => void {
    const chain = this.#openChain;
    const isInterrupted = chain?.isInterrupted ?? false;
    return () => {
      if (chain) chain.isInterrupted = isInterrupted;
    };
  }

  #watchField(field: HTMLElement): void {
    if (!this.#openChain) return;
    this.#openChain.field = field;
    field.addEventListener('input', this.#handleInput);
    field.addEventListener('blur', this.#handleBlur);
    field.addEventListener('keydown', this.#handleKeyDown);
  }

  readonly #handleInput = (event: Event): void => {
    // A person's keys reach a select as a replay, whose events are untrusted.
    if (event.isTrusted || isSelect(event.target as Element)) this.#interruptChain(event);
  };

  /** With Enter the operator accepts the field as it is. A scan's terminator does not get here. */
  readonly #handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Enter') this.#interruptChain(event);
  };

  readonly #handleBlur = (event: Event): void => {
    const field = event.currentTarget as Element;
    // The field stays active when the whole web view loses the system focus.
    const isStillActive = (field.getRootNode() as SearchRoot).activeElement === field;
    // A delivery from another device may take the focus; the operator did not leave.
    if (!isStillActive && !this.#activity.isDelivering) this.#interruptChain(event);
  };

  #interruptChain({ currentTarget }: Event): void {
    if (this.#openChain?.field === currentTarget) this.#openChain.isInterrupted = true;
  }
}

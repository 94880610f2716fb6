import { findTarget } from '../dom/findTarget';
import type { SearchRoot } from '../dom/searchRoots';
import type { PageActivity } from './PageActivity';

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
      if (replacement) this.watchField(replacement);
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

  watchField(field: HTMLElement): void {
    if (!this.#openChain) return;
    this.#openChain.field = field;
    field.addEventListener('input', this.#handleInput);
    field.addEventListener('blur', this.#handleBlur);
  }

  /** Returns a function that undoes the interruptions from now on: a scan's own keys are no edit. */
  createCheckpoint(): () => void {
    const chain = this.#openChain;
    const isInterrupted = chain?.isInterrupted ?? false;
    return () => {
      if (chain) chain.isInterrupted = isInterrupted;
    };
  }

  readonly #handleInput = (event: Event): void => {
    if (event.isTrusted) this.#interruptChain(event);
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

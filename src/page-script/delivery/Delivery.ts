import type { PageMessageOf } from '../../core/bridge/messages';
import type {
  DeliveryCommand,
  DeliveryField,
  PageContext,
} from '../../core/bridge/messages/deliveryMessages';
import { getFieldLabel, isConsumed, isField, isInput } from '../dom/fields';
import { moveFocus } from '../dom/focus';
import { waitForNextTask, waitUntil } from '../dom/waiting';
import { getWindow, registerWindow } from '../dom/windows';
import { pressEnter, pressTab, submitOwnerForm } from './afterActions';
import type { Chain } from './Chain';
import { DeliveryError } from './DeliveryError';
import { checkTarget, fillField } from './fillField';
import { highlightField } from './highlightField';
import { createMissingTargetError, locateTarget } from './locateTarget';
import type { PageActivity } from './PageActivity';
import { isLocked } from './prepareEdit';
import { findForm, isDefaultButtonDisabled } from './submitForm';
import { markTargetWindow } from './watchNavigation';

/** How long the next scan waits for the page to clear the field after Enter or submit. */
const CONSUME_TIMEOUT_MS = 500;
/** Forms enable their button once they have validated the new value. */
const BUTTON_TIMEOUT_MS = 500;
const NEXT_FIELD_TIMEOUT_MS = 1000;
/** Time for a reply to reach the app before the app stops waiting. */
const REPLY_MARGIN_MS = 500;

// Read now, because a page may replace `Date`.
const getWallTimeMs = Date.now;

type DeliveryResult = PageMessageOf<'deliveryResult'>;
export type DeliveryOutcome = DeliveryResult['outcome'];

export function getPageContext(chain: Chain): PageContext {
  return { url: location.href, chainRuleId: chain.getRuleId() };
}

/** One command, from finding its fields to the page having consumed its value. */
export class Delivery {
  #targets: (HTMLElement | null)[] = [];
  #filledTarget: HTMLElement | null = null;
  readonly #command: DeliveryCommand;
  readonly #activity: PageActivity;
  readonly #chain: Chain;

  constructor(command: DeliveryCommand, activity: PageActivity, chain: Chain) {
    this.#command = command;
    this.#activity = activity;
    this.#chain = chain;
  }

  /** Waits for the fields. Resolves to an outcome if the delivery cannot go on to `writeFields`. */
  async awaitTargets(): Promise<DeliveryOutcome | null> {
    const { purpose, targetTimeoutMs } = this.#command;
    this.#assertTimeRemains(targetTimeoutMs + this.#command.actionDelayMs);
    const isReady = (target: HTMLElement | null): boolean => target !== null && !isLocked(target);
    const isFinished = (): boolean =>
      this.#findInterruption() !== null || this.#locateTargets().every(isReady);
    if (!isFinished()) await waitUntil(isFinished, targetTimeoutMs);
    return this.#findInterruption() ?? (purpose === 'probe' ? 'done' : null);
  }

  async writeFields(): Promise<void> {
    const command = this.#command;
    const chain = this.#chain;
    this.#assertTimeRemains(command.actionDelayMs);
    // Every field is checked first, so that a GS1 barcode fills all of its fields or none.
    const writes = command.fields.map((value, index): [HTMLElement, DeliveryField] => {
      const target = this.#targets[index];
      if (!target) {
        if (command.purpose === 'chain') chain.close();
        throw createMissingTargetError();
      }
      checkTarget(target, value, command);
      return [target, value];
    });

    for (const [target, value] of writes) {
      registerWindow(target.ownerDocument);
      markTargetWindow(getWindow(target));
      if (command.purpose === 'chain') chain.close();
      const filledTarget = await fillField(target, value, command);
      this.#filledTarget ??= filledTarget;
      if (command.purpose === 'test') highlightField(filledTarget);
    }
  }

  async runAfterAction(): Promise<void> {
    const { afterAction, actionDelayMs, fields, inputMode, chain } = this.#command;
    if (afterAction === 'none' || !this.#filledTarget) return;
    const activity = this.#activity;
    await waitUntil(() => activity.isNavigating, actionDelayMs);

    const target = this.#filledTarget.isConnected
      ? this.#filledTarget
      : locateTarget(fields[0]?.selector ?? null, inputMode);
    const form = afterAction === 'submit' && target && findForm(target);
    if (form)
      await waitUntil(
        () => activity.isNavigating || !isDefaultButtonDisabled(form),
        BUTTON_TIMEOUT_MS,
      );
    // A page that submits by itself on input has the value; acting as well would send it twice.
    if (activity.isNavigating) return;
    this.#assertTimeRemains(0);

    const nextField = chain && locateTarget(chain.nextSelector, 'setValue');
    if (target) {
      this.#filledTarget = target;
      if (fields.length > 1 && inputMode !== 'event') moveFocus(target);
      if (afterAction === 'enter') pressEnter(target);
      if (afterAction === 'submit') submitOwnerForm(target);
      if (afterAction === 'tab') pressTab(target, nextField);
    }
    if (chain) this.#chain.open(chain.ruleId, chain.nextSelector);
  }

  /** Resolves when the page is ready for the next scan. It runs after the reply. */
  async settle(): Promise<void> {
    const { afterAction, insertMode, chain } = this.#command;
    const activity = this.#activity;
    const filledTarget = this.#filledTarget;
    if (chain) return this.#focusNextField(chain.nextSelector);
    if (afterAction !== 'enter' && afterAction !== 'submit') return;
    await waitForNextTask();
    // A list of lines is never cleared, and the next line overwrites nothing.
    if (
      !filledTarget ||
      !isField(filledTarget) ||
      (insertMode === 'appendLine' && !isInput(filledTarget))
    )
      return;
    await waitUntil(() => activity.isNavigating || isConsumed(filledTarget), CONSUME_TIMEOUT_MS);
  }

  describeTargets(): Pick<DeliveryResult, 'fieldLabel' | 'isPasswordField'> {
    const [firstTarget] = this.#targets;
    if (!firstTarget) return {};
    return {
      fieldLabel: getFieldLabel(firstTarget),
      isPasswordField: this.#targets.some(
        (target) => target && isInput(target) && target.type === 'password',
      ),
    };
  }

  #locateTargets(): (HTMLElement | null)[] {
    const { fields, inputMode } = this.#command;
    this.#targets = fields.map(({ selector }) => locateTarget(selector, inputMode));
    return this.#targets;
  }

  #findInterruption(): 'stale' | 'deferred' | null {
    if (this.#activity.isBusy) return 'deferred';
    const { url, chainRuleId } = getPageContext(this.#chain);
    const { expectedContext } = this.#command;
    return url === expectedContext.url && chainRuleId === expectedContext.chainRuleId
      ? null
      : 'stale';
  }

  /** The app reports an unanswered delivery as failed, so a late one must not act. */
  #assertTimeRemains(waitMs: number): void {
    if (getWallTimeMs() + waitMs + REPLY_MARGIN_MS > this.#command.expiresAtMs)
      throw new DeliveryError('expired');
  }

  /** The page may render or enable the second field only after the first has been filled. */
  async #focusNextField(nextSelector: string): Promise<void> {
    const findNextField = (): HTMLElement | null => {
      const field = locateTarget(nextSelector, 'setValue');
      return field && !isLocked(field) ? field : null;
    };
    await waitUntil(
      () => this.#activity.isNavigating || findNextField() !== null,
      NEXT_FIELD_TIMEOUT_MS,
    );
    const nextField = findNextField();
    if (!nextField) return;
    moveFocus(nextField);
    this.#chain.watchField(nextField);
  }
}

import type { PageMessageOf } from '../../core/bridge/messages';
import type { DeliveryCommand, PageContext } from '../../core/bridge/messages/deliveryMessages';
import { getFieldLabel, isLocked, isPasswordInput } from '../dom/fields';
import { waitUntil } from '../dom/waiting';
import type { PageChannel } from '../PageChannel';
import { assertTimeRemains } from './assertTimeRemains';
import type { Chain } from './Chain';
import { DeliveryError } from './DeliveryError';
import { fillFields } from './fillFields';
import { locateTarget } from './locateTarget';
import type { PageActivity } from './PageActivity';
import { runAfterAction } from './runAfterAction';
import { waitUntilConsumed } from './waitUntilConsumed';

type DeliveryOutcome = PageMessageOf<'deliveryResult'>['outcome'];

/** Answers each `deliver` command with exactly one `deliveryResult`. */
export function installDelivery(channel: PageChannel, activity: PageActivity, chain: Chain): void {
  const getContext = (): PageContext => ({ url: location.href, chainRuleId: chain.getRuleId() });

  async function deliver(command: DeliveryCommand, isForThisDocument: boolean): Promise<void> {
    const { deliveryId, purpose, fields, expectedContext, actionDelayMs } = command;
    let targets: (HTMLElement | null)[] = [];

    /** Returns why the app must send the scan again, if it must. */
    function findInterruption(): DeliveryOutcome | null {
      if (!isForThisDocument) return 'stale';
      if (activity.isBusy) return 'deferred';
      const { url, chainRuleId } = getContext();
      const isExpected = url === expectedContext.url && chainRuleId === expectedContext.chainRuleId;
      return isExpected ? null : 'stale';
    }

    function locateTargets(): typeof targets {
      targets = fields.map(({ selector }) => locateTarget(selector, command.inputMode));
      return targets;
    }

    function sendResult(outcome: DeliveryOutcome, detail?: string): void {
      const isBusy = activity.isBusy && (outcome === 'deferred' || command.afterAction !== 'none');
      const fieldLabel = targets[0] ? getFieldLabel(targets[0]) : undefined;
      const context = getContext();
      channel.send({
        type: 'deliveryResult',
        deliveryId,
        outcome,
        detail,
        fieldLabel,
        context,
        isBusy,
      });
      if (isBusy) activity.requestIdleReport();
    }

    async function writeScan(): Promise<void> {
      if (purpose === 'chain' && !targets[0]) chain.close();
      const filledTarget = await fillFields(command, targets);
      if (purpose === 'chain') chain.close();
      const target = await runAfterAction(command, filledTarget, activity);
      if (command.chain) chain.open(command.chain.ruleId, command.chain.nextSelector);
      // A navigation that the action began can destroy a later reply.
      sendResult('done');
      await (command.chain ? chain.focusField() : waitUntilConsumed(command, target, activity));
    }

    try {
      assertTimeRemains(command, command.targetTimeoutMs + actionDelayMs);
      await waitUntil(
        () =>
          !!findInterruption() || locateTargets().every((target) => target && !isLocked(target)),
        command.targetTimeoutMs,
      );
      // Sent ahead of the result, which a page that blocks on the value would delay.
      if (targets.some((target) => target && isPasswordInput(target)))
        channel.send({ type: 'passwordTarget', deliveryId });

      const interruption = findInterruption();
      if (interruption) return sendResult(interruption);
      if (purpose === 'probe') return sendResult('done');
      assertTimeRemains(command, actionDelayMs);
      await activity.runDelivery(writeScan);
    } catch (error) {
      if (error instanceof DeliveryError) sendResult(error.failure, error.detail);
      else sendResult('scriptError');
    }
  }

  channel.onCommand('deliver', deliver);
}

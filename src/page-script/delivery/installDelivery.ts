import type { DeliveryCommand } from '../../core/bridge/messages/deliveryMessages';
import type { PageChannel } from '../PageChannel';
import type { Chain } from './Chain';
import { Delivery, getPageContext, type DeliveryOutcome } from './Delivery';
import { DeliveryError } from './DeliveryError';
import type { PageActivity } from './PageActivity';

/** Answers each `deliver` command with exactly one `deliveryResult`. */
export function installDelivery(channel: PageChannel, activity: PageActivity, chain: Chain): void {
  async function handleCommand(
    command: DeliveryCommand,
    isForThisDocument: boolean,
  ): Promise<void> {
    const delivery = new Delivery(command, activity, chain);
    let releaseHold: (() => void) | undefined;

    function sendResult(outcome: DeliveryOutcome, detail?: string): void {
      const { deliveryId } = command;
      const isBusy = activity.isBusy && (outcome === 'deferred' || command.afterAction !== 'none');
      channel.send({
        type: 'deliveryResult',
        deliveryId,
        outcome,
        detail,
        context: getPageContext(chain),
        isBusy,
        ...delivery.describeTargets(),
      });
      if (isBusy) activity.requestIdleReport();
    }

    try {
      const earlyOutcome = isForThisDocument ? await delivery.awaitTargets() : 'stale';
      if (earlyOutcome) return sendResult(earlyOutcome);

      releaseHold = activity.acquireHold();
      activity.isDelivering = true;
      await delivery.writeFields();
      await delivery.runAfterAction();
      // A navigation that the action began can destroy a later reply.
      sendResult('done');
      await delivery.settle();
    } catch (error) {
      if (error instanceof DeliveryError) sendResult(error.failure, error.detail);
      else sendResult('scriptError');
    } finally {
      if (releaseHold) activity.isDelivering = false;
      releaseHold?.();
    }
  }

  channel.onCommand(
    'deliver',
    (command, isForThisDocument) => void handleCommand(command, isForThisDocument),
  );
}

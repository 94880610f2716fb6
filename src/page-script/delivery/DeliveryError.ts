import type { DeliveryFailure } from '../../core/bridge/messages/deliveryMessages';

/** Ends a delivery. The app turns `failure` and `detail` into the operator's message. */
export class DeliveryError extends Error {
  constructor(
    readonly failure: DeliveryFailure,
    readonly detail?: string,
  ) {
    super(failure);
  }
}

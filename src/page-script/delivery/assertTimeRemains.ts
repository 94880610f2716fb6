import type { DeliveryCommand } from '../../core/bridge/messages/deliveryMessages';
import { DeliveryError } from './DeliveryError';

/** Time for a reply to reach the app before the app stops waiting. */
const REPLY_MARGIN_MS = 500;

/** The app reports an unanswered delivery as failed, so a late one must not act. */
export function assertTimeRemains({ expiresAtMs }: DeliveryCommand, waitMs: number): void {
  if (Date.now() + Math.max(waitMs, REPLY_MARGIN_MS) > expiresAtMs)
    throw new DeliveryError('expired');
}

import type { DeliveryPlan } from '../bridge/messages/deliveryMessages';
import type { PageBridge } from '../bridge/PageBridge';

/** Remembers which targets are password fields, to mask a value that never reaches the page. */
export class PasswordTracker {
  /** True if the most recent target was a password field. */
  wasLastTargetPassword = false;
  /** `null` stands for the focused field. */
  private readonly passwordSelectors = new Set<string | null>();
  private passwordDeliveryId: number | null = null;

  constructor(bridge: PageBridge) {
    bridge.subscribe('passwordTarget', ({ deliveryId }) => (this.passwordDeliveryId = deliveryId));
  }

  /** Call it when a delivery has ended. `isTargetFound` is false if its reply names no field. */
  recordDelivery(deliveryId: number, plan: DeliveryPlan, isTargetFound: boolean): void {
    const isPassword = this.passwordDeliveryId === deliveryId;
    if (!isPassword && !isTargetFound) return;
    this.wasLastTargetPassword = isPassword;
    for (const { selector } of plan.fields) {
      if (isPassword) this.passwordSelectors.add(selector);
      else this.passwordSelectors.delete(selector);
    }
  }

  isAimedAtPassword(plan: DeliveryPlan): boolean {
    return plan.fields.some(({ selector }) => this.passwordSelectors.has(selector));
  }
}

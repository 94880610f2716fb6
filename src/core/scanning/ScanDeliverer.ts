import type { PageMessageOf } from '../bridge/messages';
import type { DeliveryPlan, PageContext } from '../bridge/messages/deliveryMessages';
import type { PageBridge } from '../bridge/PageBridge';
import type { Clock } from '../common/Clock';
import {
  BROWSER_HIDDEN,
  getPageFailureOutcome,
  NO_PAGE,
  NOT_CONFIRMED,
  ORIGIN_CHANGED,
  PAGE_NOT_ALLOWED,
  PAGE_TIMEOUT,
} from './failureOutcomes';
import { PageObserver } from './PageObserver';
import type { OpenChain, PlannedDelivery } from './planDelivery';
import type { ScanOutcome } from './Scan';

export const REPLY_TIMEOUT_MS = 3000;
export const TARGET_TIMEOUT_MS = 1000;
export const PAGE_TIMEOUT_MS = 10_000;

type DeliveryReply = PageMessageOf<'deliveryResult'>;

export interface DeliveryRequest {
  deviceId: string | null;
  deviceName: string;
  /** The only origin that may receive the delivery. */
  origin: string | null;
  monotonicTimeMs: number;
  /** Called for each attempt, because the URL and the chain can change between attempts. */
  createPlan(url: string, chain: OpenChain | null): PlannedDelivery;
}

/** Takes one scan to the page and returns what became of it. */
export class ScanDeliverer {
  private lastDeliveryId = 0;
  private readonly page: PageObserver;
  private chainDeviceId: string | null = null;
  /** When the page stopped taking deliveries; the scans behind the first share its timeout. */
  private blockedSinceMs: number | null = null;
  /** When each rule's target was last awaited in vain. */
  private readonly targetTimeoutTimesMs = new Map<string, number>();
  /** Masks a value that fails before the page has reported its field. `null` is the focus. */
  private readonly passwordSelectors = new Set<string | null>();

  constructor(
    private readonly bridge: PageBridge,
    private readonly clock: Clock,
  ) {
    this.page = new PageObserver(bridge, clock);
  }

  /** Returns the page's location as of its last message, or an empty string without a page. */
  getPageUrl(): string {
    return this.page.getContext().url;
  }

  async deliver(request: DeliveryRequest): Promise<ScanOutcome> {
    for (;;) {
      const context = this.page.getContext();
      const { url, chainRuleId } = context;
      const chain =
        chainRuleId === null ? null : { ruleId: chainRuleId, deviceId: this.chainDeviceId };
      const planned = request.createPlan(url, chain);
      const outcome =
        this.findObstacle(request, planned.plan, url) ??
        (await this.attemptDelivery(request, planned, context));
      if (outcome) {
        const { rule, plan } = planned;
        const isPasswordField = plan.fields.some(({ selector }) =>
          this.passwordSelectors.has(selector),
        );
        return { rule, url, isPasswordField, isChained: plan.purpose === 'chain', ...outcome };
      }
    }
  }

  private findObstacle(
    request: DeliveryRequest,
    plan: DeliveryPlan,
    url: string,
  ): ScanOutcome | null {
    const { document: pageDocument, isSuspended } = this.bridge;
    if (!pageDocument || request.origin === null) return NO_PAGE;
    if (!this.bridge.isUrlAllowed(url)) return PAGE_NOT_ALLOWED;
    if (isSuspended && plan.purpose !== 'test') return BROWSER_HIDDEN;
    if (pageDocument.origin !== request.origin) return ORIGIN_CHANGED;
    if (this.getRemainingTimeMs(request) <= 0) return PAGE_TIMEOUT;
    return null;
  }

  private getRemainingTimeMs(request: DeliveryRequest): number {
    if (this.blockedSinceMs === null) return PAGE_TIMEOUT_MS;
    const startTimeMs = Math.max(this.blockedSinceMs, request.monotonicTimeMs);
    return startTimeMs + PAGE_TIMEOUT_MS - this.clock.getMonotonicTimeMs();
  }

  /** Resolves to `null` if the page is known to be unchanged and the scan needs another attempt. */
  private async attemptDelivery(
    request: DeliveryRequest,
    { plan, rule, rejectionText }: PlannedDelivery,
    context: PageContext,
  ): Promise<ScanOutcome | null> {
    if (!this.page.canTakeDelivery) {
      this.blockedSinceMs ??= this.clock.getMonotonicTimeMs();
      await this.page.waitForChange(this.getRemainingTimeMs(request));
      return null;
    }

    const targetKey = `${rule?.id} ${plan.purpose}`;
    const wasAwaited =
      request.monotonicTimeMs <= (this.targetTimeoutTimesMs.get(targetKey) ?? -Infinity);
    const targetTimeoutMs = rule && !rejectionText && !wasAwaited ? TARGET_TIMEOUT_MS : 0;
    const reply = await this.sendPlan(request, plan, context, targetTimeoutMs);

    if (reply?.outcome === 'stale' || reply?.outcome === 'deferred') {
      this.blockedSinceMs ??= this.clock.getMonotonicTimeMs();
      return null;
    }
    this.blockedSinceMs = null;
    if (rejectionText) return { status: 'error', errorText: rejectionText };
    if (!reply) return NOT_CONFIRMED;
    if (reply.outcome === 'done') {
      this.targetTimeoutTimesMs.delete(targetKey);
      if (plan.chain) this.chainDeviceId = request.deviceId;
      return { status: 'posted', fieldLabel: reply.fieldLabel };
    }
    if (
      targetTimeoutMs > 0 &&
      ['noField', 'blockedFrame', 'disabled', 'readOnly'].includes(reply.outcome)
    ) {
      this.targetTimeoutTimesMs.set(targetKey, this.clock.getMonotonicTimeMs());
    }
    return getPageFailureOutcome(reply.outcome, reply.detail);
  }

  private async sendPlan(
    { deviceName }: DeliveryRequest,
    plan: DeliveryPlan,
    expectedContext: PageContext,
    targetTimeoutMs: number,
  ): Promise<DeliveryReply | null> {
    const deliveryId = (this.lastDeliveryId += 1);
    const timeoutMs = REPLY_TIMEOUT_MS + targetTimeoutMs + plan.actionDelayMs;
    const expiresAtMs = this.clock.getWallTimeMs() + timeoutMs;
    const reply = await this.bridge.request(
      {
        type: 'deliver',
        ...plan,
        deliveryId,
        deviceName,
        expectedContext,
        targetTimeoutMs,
        expiresAtMs,
      },
      'deliveryResult',
      { timeoutMs, isResponse: (message) => message.deliveryId === deliveryId },
    );
    for (const { selector } of plan.fields) {
      if (reply?.isPasswordField === true) this.passwordSelectors.add(selector);
      if (reply?.isPasswordField === false) this.passwordSelectors.delete(selector);
    }
    return reply;
  }
}

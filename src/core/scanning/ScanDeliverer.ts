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
import { PasswordTracker } from './PasswordTracker';
import type { OpenChain, PlannedDelivery } from './planDelivery';
import type { ScanOutcome } from './Scan';
import { TargetTimeouts } from './TargetTimeouts';

const REPLY_TIMEOUT_MS = 3000;
const PAGE_TIMEOUT_MS = 10_000;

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
  private readonly passwords: PasswordTracker;
  private readonly targetTimeouts: TargetTimeouts;
  private chainDeviceId: string | null = null;
  /** When the page stopped taking deliveries; the scans behind the first share its timeout. */
  private blockedSinceMs: number | null = null;

  constructor(
    private readonly bridge: PageBridge,
    private readonly clock: Clock,
  ) {
    this.page = new PageObserver(bridge, clock);
    this.passwords = new PasswordTracker(bridge);
    this.targetTimeouts = new TargetTimeouts(clock);
  }

  /** The best guess for a reading that fails before a rule has chosen its field. */
  get wasLastTargetPassword(): boolean {
    return this.passwords.wasLastTargetPassword;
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
        const isPasswordField = this.passwords.isAimedAtPassword(plan);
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
    planned: PlannedDelivery,
    context: PageContext,
  ): Promise<ScanOutcome | null> {
    if (!this.page.canTakeDelivery) {
      this.blockedSinceMs ??= this.clock.getMonotonicTimeMs();
      await this.page.waitForChange(this.getRemainingTimeMs(request));
      return null;
    }

    const reply = await this.sendPlan(request, planned, context);
    if (reply?.outcome === 'stale' || reply?.outcome === 'deferred') {
      this.blockedSinceMs ??= this.clock.getMonotonicTimeMs();
      return null;
    }

    this.blockedSinceMs = null;
    if (planned.rejectionText) return { status: 'error', errorText: planned.rejectionText };
    if (!reply) return NOT_CONFIRMED;
    if (reply.outcome !== 'done') return getPageFailureOutcome(reply.outcome, reply.detail);
    if (planned.plan.chain) this.chainDeviceId = request.deviceId;
    return { status: 'posted', fieldLabel: reply.fieldLabel };
  }

  private async sendPlan(
    { deviceName, monotonicTimeMs }: DeliveryRequest,
    planned: PlannedDelivery,
    expectedContext: PageContext,
  ): Promise<DeliveryReply | null> {
    const { plan } = planned;
    const deliveryId = (this.lastDeliveryId += 1);
    const targetTimeoutMs = this.targetTimeouts.getTimeoutMs(planned, monotonicTimeMs);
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
    this.passwords.recordDelivery(deliveryId, plan, reply?.fieldLabel !== undefined);
    if (reply) this.targetTimeouts.recordOutcome(planned, targetTimeoutMs, reply.outcome);
    return reply;
  }
}

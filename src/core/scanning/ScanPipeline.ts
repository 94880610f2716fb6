import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FieldValue } from '../bridge/messages/deliveryMessages';
import type { PageBridge } from '../bridge/PageBridge';
import type { Clock } from '../common/Clock';
import type { UpdateScheduler } from '../common/UpdateScheduler';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import type { Device } from '../configuration/schemas/deviceSchema';
import type { Rule } from '../configuration/schemas/ruleSchema';
import type { Reading } from '../devices/Reading';
import { createScanResult } from './createScanResult';
import { DeliveryQueue } from './DeliveryQueue';
import { DuplicateFilter } from './DuplicateFilter';
import { QUEUE_FULL } from './failureOutcomes';
import { HeldRepeats } from './HeldRepeats';
import { planDelivery, planTestDelivery } from './planDelivery';
import type { Scan, ScanOutcome } from './Scan';
import { ScanDeliverer } from './ScanDeliverer';
import type { ScanResult } from './ScanResult';

interface ScanPipelineOptions {
  bridge: PageBridge;
  configuration: ConfigurationStore;
  clock: Clock;
  scheduler: UpdateScheduler;
  onResult(result: ScanResult): void;
}

/** Takes each reading through the duplicate filter, the queue, a rule and the page to one result. */
export class ScanPipeline {
  readonly store: StoreApi<{ waitingCount: number }> = createStore(() => ({ waitingCount: 0 }));
  private readonly duplicateFilter: DuplicateFilter;
  private readonly deliverer: ScanDeliverer;
  private readonly queue = new DeliveryQueue<Scan>((scan) => this.deliverScan(scan));
  private readonly heldRepeats = new HeldRepeats();
  private lastSequenceNumber = 0;

  constructor(private readonly options: ScanPipelineOptions) {
    const { bridge, configuration, clock } = options;
    this.duplicateFilter = new DuplicateFilter(() => configuration.store.getState().profile, clock);
    this.deliverer = new ScanDeliverer(bridge, clock);
  }

  handleReading(device: Device, reading: Reading): void {
    if (reading.kind === 'value') return this.admitScan(this.createScan(device, reading));
    const { errorText } = reading;
    this.reportOutcome(this.createScan(device, reading), { status: 'error', errorText });
  }

  clearDuplicateMemory(): void {
    this.duplicateFilter.clearMemory();
  }

  /** Fills and highlights `fields` for the rule editor. It runs no action and reports no result. */
  testFields(rule: Rule, fields: FieldValue[]): Promise<ScanOutcome> {
    return this.deliverer.deliver({
      deviceId: null,
      deviceName: 'Test',
      origin: this.options.bridge.document?.origin ?? null,
      monotonicTimeMs: this.options.clock.getMonotonicTimeMs(),
      createPlan: () => planTestDelivery(rule, fields),
    });
  }

  private createScan<ScanReading extends Reading>(
    device: Device,
    reading: ScanReading,
  ): Scan<ScanReading> {
    const { bridge, clock } = this.options;
    return {
      sequenceNumber: (this.lastSequenceNumber += 1),
      wallTimeMs: clock.getWallTimeMs(),
      monotonicTimeMs: clock.getMonotonicTimeMs(),
      device,
      reading,
      duplicateKey: `${device.id} ${reading.kind === 'value' ? reading.parsedValue : ''}`,
      origin: bridge.document?.origin ?? null,
    };
  }

  private admitScan(scan: Scan): void {
    const original = this.duplicateFilter.findOriginal(scan.duplicateKey);
    if (original) {
      return this.reportOutcome(scan, {
        status: 'duplicate',
        isPasswordField: original.isPasswordField,
      });
    }

    if (this.heldRepeats.holdIfRepeat(scan)) return;
    if (this.queue.isFull) return this.reportOutcome(scan, QUEUE_FULL);

    if (this.duplicateFilter.isEnabled) this.heldRepeats.trackOriginal(scan);
    this.queue.addEntry(scan);
    this.options.scheduler.scheduleUpdate(this.publishWaitingCount);
  }

  private async deliverScan(scan: Scan): Promise<void> {
    const { configuration, scheduler } = this.options;
    const outcome = await this.deliverer.deliver({
      deviceId: scan.device.id,
      deviceName: scan.device.name,
      origin: scan.origin,
      monotonicTimeMs: scan.monotonicTimeMs,
      createPlan: (url, chain) =>
        planDelivery(scan, configuration.store.getState().rules, url, chain),
    });
    if (outcome.status === 'posted' && !outcome.isChained) {
      this.duplicateFilter.recordPostedValue(scan.duplicateKey, outcome.isPasswordField === true);
    }
    this.reportOutcome(scan, outcome);
    this.resolveRepeats(scan, outcome);
    scheduler.scheduleUpdate(this.publishWaitingCount);
  }

  private resolveRepeats(original: Scan, { isChained, isPasswordField }: ScanOutcome): void {
    const repeats = this.heldRepeats.releaseRepeats(original);
    const duplicate: ScanOutcome = { status: 'duplicate', isPasswordField };
    for (const scan of repeats.scans) {
      // A value for `nextSelector`, such as a quantity, may rightly come again with the next item.
      if (isChained) this.admitScan(scan);
      else this.reportOutcome(scan, duplicate);
    }
    if (repeats.overflowCount > 0) {
      const scan = this.createScan(original.device, original.reading);
      this.reportOutcome(scan, { ...duplicate, repeatCount: repeats.overflowCount });
    }
  }

  private reportOutcome(scan: Scan<Reading>, outcome: ScanOutcome): void {
    const { url = this.deliverer.getPageUrl() } = outcome;
    const { isPasswordField = this.deliverer.wasLastTargetPassword } = outcome;
    this.options.onResult(createScanResult(scan, { ...outcome, isPasswordField }, url));
  }

  private readonly publishWaitingCount = (): void => {
    const waitingCount = this.queue.size;
    if (waitingCount !== this.store.getState().waitingCount) this.store.setState({ waitingCount });
  };
}

import type { CancelTimer, Clock } from '../../common/Clock';
import type { Device } from '../../configuration/schemas/deviceSchema';
import type { MeasurementSettings } from '../../configuration/schemas/measurementSchema';
import { DISCONNECTED_STATUS, type DeviceStatus } from '../DevicesState';
import type { NdefTagAccess } from '../ndef/NdefTagAccess';
import type { ParserMemory } from '../parsers/Parser';
import type { Reading } from '../Reading';
import { ConnectionError, type ConnectionFailure } from '../transports/ConnectionError';
import type { Connection, ConnectionListener, Transport } from '../transports/Transport';
import { hasTransportChange } from './deviceChanges';
import { FAILURE_DESCRIPTIONS } from './failureDescriptions';
import { ReaderSession } from './ReaderSession';
import { getRetryDelayMs } from './retrySchedule';

export const CONNECT_TIMEOUT_MS = 10_000;

interface DeviceConnectionOptions {
  device: Device;
  transport: Transport;
  clock: Clock;
  getMeasurement(): MeasurementSettings;
  onReading(device: Device, reading: Reading): void;
  onStatusChange(): void;
  /** Receives the device with the settings that its transport recognized. */
  onSettingsDetected(device: Device): void;
}

/** The connection lifecycle of one saved device: attempts, timeout, retries and manual control. */
export class DeviceConnection {
  device: Device;
  status: DeviceStatus = DISCONNECTED_STATUS;
  /** `true` from `connect` until `disconnect`, also while the reader is lost. */
  private shouldBeConnected = false;
  private attempt: { controller: AbortController; session: ReaderSession } | null = null;
  private readonly parserMemory: ParserMemory = {};
  private retryIndex = 0;
  /** Cancels the connect timeout or the retry delay; they never run together. */
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: DeviceConnectionOptions) {
    this.device = options.device;
  }

  connect(): void {
    this.shouldBeConnected = true;
    this.retryIndex = 0;
    if (!this.attempt) this.startAttempt();
  }

  disconnect(): void {
    this.shouldBeConnected = false;
    this.endAttempt();
    this.setStatus({ ...DISCONNECTED_STATUS, characteristics: this.status.characteristics });
  }

  /** Starts the next automatic attempt at once, unless one is running or has succeeded. */
  retryNow(): void {
    if (this.shouldBeConnected && this.device.autoConnect) this.connect();
  }

  /** Replaces an open TCP connection, which can look open for hours after the adapter has gone. */
  reopenIfTcp(): void {
    if (this.device.kind === 'wifiSerial' && this.status.state === 'connected') this.startAttempt();
  }

  /** Applies saved settings, and reconnects only if the transport depends on a changed one. */
  updateDevice(device: Device): void {
    const previous = this.device;
    this.device = device;
    if (device.bleId !== previous.bleId) this.setStatus({ characteristics: [] });
    if (this.shouldBeConnected && hasTransportChange(previous, device)) {
      this.retryIndex = 0;
      this.setStatus({ isLost: false });
      this.startAttempt();
    } else if (this.attempt) {
      this.attempt.session.updateDevice(device);
      this.publishInventoryState();
    } else if (device.autoConnect !== previous.autoConnect) {
      if (device.autoConnect) this.connect();
      else this.disconnect();
    }
  }

  setInventoryRunning(shouldRun: boolean): void {
    this.attempt?.session.setInventoryRunning(shouldRun);
    this.publishInventoryState();
  }

  getTagAccess(): NdefTagAccess | null {
    if (!this.attempt || this.status.state !== 'connected') return null;
    return this.attempt.session.decoder.tagAccess;
  }

  private startAttempt(): void {
    this.endAttempt();
    const { transport, clock, getMeasurement, onReading } = this.options;
    const controller = new AbortController();
    const session = new ReaderSession({
      device: this.device,
      memory: this.parserMemory,
      clock,
      getMeasurement,
      onReading: (reading) => onReading(this.device, reading),
      onUnresponsive: () => this.reopenIfTcp(),
    });
    this.attempt = { controller, session };
    this.cancelTimer = clock.startTimer(CONNECT_TIMEOUT_MS, () =>
      this.handleFailure('unreachable'),
    );
    this.setStatus({
      state: 'connecting',
      failure: null,
      errorText: null,
      nextRetryTimeMs: null,
      inventory: null,
    });

    const { signal } = controller;
    transport.connect(this.device, this.createListener(session), signal).then(
      (connection) => {
        if (!signal.aborted) this.handleOpen(session, connection);
      },
      (error: unknown) => {
        if (signal.aborted) return;
        this.handleFailure(error instanceof ConnectionError ? error.failure : 'unreachable');
      },
    );
  }

  private createListener(session: ReaderSession): ConnectionListener {
    return {
      onBytes: (bytes) => session.pushBytes(bytes),
      onText: (text) => session.decoder.pushText(text),
      onReadError: (errorText) =>
        this.options.onReading(this.device, { kind: 'error', rawValue: '', errorText }),
      onBatteryLevel: (batteryPercent) => this.setStatus({ batteryPercent }),
      onCharacteristics: (characteristics) => this.setStatus({ characteristics }),
      onClose: () => this.handleClose(),
    };
  }

  private handleOpen(session: ReaderSession, connection: Connection): void {
    this.cancelTimer?.();
    this.retryIndex = 0;
    if (connection.detectedSettings) {
      this.device = { ...this.device, ...connection.detectedSettings };
      session.updateDevice(this.device);
      this.options.onSettingsDetected(this.device);
    }
    session.start(connection);
    this.setStatus({ state: 'connected', isLost: false, inventory: session.getInventoryState() });
  }

  private handleClose(): void {
    if (this.status.state === 'connecting') return this.handleFailure('unreachable');
    this.endAttempt();
    this.setStatus({
      state: 'disconnected',
      isLost: true,
      nextRetryTimeMs: this.scheduleRetry(),
      batteryPercent: null,
      inventory: null,
    });
  }

  private handleFailure(failure: ConnectionFailure): void {
    this.endAttempt();
    const { errorText, recovery } = FAILURE_DESCRIPTIONS[failure];
    this.setStatus({
      state: 'error',
      isLost: recovery !== 'setup',
      failure,
      errorText,
      nextRetryTimeMs: recovery === 'timer' ? this.scheduleRetry() : null,
      batteryPercent: null,
    });
  }

  /** Returns the monotonic time of the retry, or `null` if `autoConnect` is off. */
  private scheduleRetry(): number | null {
    if (!this.device.autoConnect) return null;
    const { clock } = this.options;
    const delayMs = getRetryDelayMs(this.retryIndex++);
    this.cancelTimer = clock.startTimer(delayMs, () => this.startAttempt());
    return clock.getMonotonicTimeMs() + delayMs;
  }

  private endAttempt(): void {
    this.cancelTimer?.();
    this.attempt?.session.dispose();
    this.attempt?.controller.abort();
    this.attempt = null;
  }

  private publishInventoryState(): void {
    const inventory = this.attempt?.session.getInventoryState() ?? null;
    if (inventory !== this.status.inventory) this.setStatus({ inventory });
  }

  private setStatus(patch: Partial<DeviceStatus>): void {
    this.status = { ...this.status, ...patch };
    this.options.onStatusChange();
  }
}

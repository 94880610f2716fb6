import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../common/Clock';
import type { AppLifecycle } from '../common/systemServices';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { UpdateScheduler } from '../common/UpdateScheduler';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import type { Device } from '../configuration/schemas/deviceSchema';
import type { ScanResult } from '../scanning/ScanResult';
import type { Database } from '../storage/Database';
import { AvailabilityMonitor, type Availability } from './AvailabilityMonitor';
import { ConnectionRegistry } from './connection/ConnectionRegistry';
import { DeviceDiscovery } from './DeviceDiscovery';
import type { DeviceServices } from './DeviceServices';
import type { DevicesState } from './DevicesState';
import { KeyboardSource, type KeyboardScan } from './KeyboardSource';
import { LastReadTracker } from './LastReadTracker';
import type { NdefTagAccess } from './ndef/NdefTagAccess';
import type { BuiltinNfc } from './nfc/BuiltinNfc';
import type { Reading } from './Reading';
import { TestRead } from './TestRead';

interface DeviceManagerOptions {
  database: Database;
  configuration: ConfigurationStore;
  deviceServices: DeviceServices;
  appLifecycle: AppLifecycle;
  clock: Clock;
  scheduler: UpdateScheduler;
  onReading(device: Device, reading: Reading): void;
}

/** The screens' and the runtime's single entry to the readers. Its parts do the work. */
export class DeviceManager {
  readonly store: StoreApi<DevicesState> = createStore<DevicesState>(() => ({
    statuses: {},
    lastReads: {},
    bluetooth: 'unknown',
    nfc: 'absent',
    canScanTag: false,
    testRead: null,
  }));
  readonly discovery: DeviceDiscovery;
  private readonly nfc: BuiltinNfc;
  private readonly registry: ConnectionRegistry;
  private readonly availability: AvailabilityMonitor;
  private readonly keyboard: KeyboardSource;
  private readonly lastReads: LastReadTracker;
  private readonly testRead: TestRead;
  private readonly unsubscribeFromForeground: Unsubscribe;

  private constructor(options: DeviceManagerOptions) {
    const { database, configuration, deviceServices, appLifecycle, clock, scheduler } = options;
    const onReading = (device: Device, reading: Reading, keyIntervalMs?: number): void => {
      const isConsumed = this.testRead.consumeReading(device, reading, keyIntervalMs ?? null);
      if (!isConsumed) options.onReading(device, reading);
    };

    this.nfc = deviceServices.nfc;
    this.discovery = new DeviceDiscovery({ ...deviceServices, clock, scheduler });
    this.keyboard = new KeyboardSource({ configuration, clock, onReading });
    this.testRead = new TestRead({
      clock,
      onChange: (testRead) => this.store.setState({ testRead }),
    });
    this.lastReads = new LastReadTracker({
      database,
      clock,
      scheduler,
      onChange: (lastReads) => this.store.setState({ lastReads }),
    });
    this.registry = new ConnectionRegistry({
      configuration,
      transports: deviceServices.transports,
      clock,
      onReading,
      onChange: () => this.publishStatuses(),
      onRemove: (deviceId) => this.lastReads.removeDevice(deviceId),
    });
    this.availability = new AvailabilityMonitor({
      ...deviceServices,
      onChange: (change) => this.handleAvailabilityChange(change),
    });
    this.unsubscribeFromForeground = appLifecycle.subscribeToForeground((isForeground) =>
      this.handleForeground(isForeground),
    );
  }

  /** Loads the last-read times and starts connecting. It does not wait for a connection. */
  static async load(options: DeviceManagerOptions): Promise<DeviceManager> {
    const manager = new DeviceManager(options);
    manager.availability.refreshStates();
    await manager.lastReads.loadStoredTimes();
    manager.registry.start();
    return manager;
  }

  connectDevice(deviceId: string): void {
    this.registry.getConnection(deviceId)?.connect();
  }

  disconnectDevice(deviceId: string): void {
    this.registry.getConnection(deviceId)?.disconnect();
  }

  startInventory(deviceId: string): void {
    this.registry.getConnection(deviceId)?.setInventoryRunning(true);
  }

  stopInventory(deviceId: string): void {
    this.registry.getConnection(deviceId)?.setInventoryRunning(false);
  }

  /** Shows the device's next reading in `testRead` in place of posting it. */
  startTestRead(deviceId: string): void {
    this.testRead.start(deviceId);
    if (!this.isBuiltinNfc(deviceId) || !this.store.getState().canScanTag) return;
    void this.scanTag().then(() => {
      const isSheetDismissed = this.store.getState().testRead?.phase === 'waiting';
      if (isSheetDismissed) this.testRead.stop();
    });
  }

  stopTestRead(): void {
    this.testRead.stop();
  }

  /** Reads one tag with the built-in NFC device. A failure becomes an error reading. */
  scanTag(): Promise<void> {
    return this.nfc.scanTag();
  }

  /** Returns `null` unless the device can read and write NDEF now. */
  getTagAccess(deviceId: string): NdefTagAccess | null {
    if (this.isBuiltinNfc(deviceId)) {
      return this.store.getState().nfc === 'absent' ? null : this.nfc.tagAccess;
    }
    return this.registry.getConnection(deviceId)?.getTagAccess() ?? null;
  }

  handleKeyboardScan(scan: KeyboardScan): void {
    this.keyboard.handleScan(scan);
  }

  recordResult(result: ScanResult): void {
    this.lastReads.recordResult(result);
  }

  async close(): Promise<void> {
    this.unsubscribeFromForeground();
    this.availability.dispose();
    this.discovery.stop();
    this.testRead.stop();
    this.registry.dispose();
    await this.lastReads.saveTimes();
  }

  private isBuiltinNfc(deviceId: string): boolean {
    return this.registry.getConnection(deviceId)?.device.kind === 'builtinNfc';
  }

  private publishStatuses(): void {
    const connections = this.registry.listConnections();
    const isNfcConnected = connections.some(
      ({ device, status }) => device.kind === 'builtinNfc' && status.state === 'connected',
    );
    this.store.setState({
      statuses: Object.fromEntries(connections.map(({ device, status }) => [device.id, status])),
      canScanTag: isNfcConnected && this.nfc.adapter.readsOnRequestOnly,
    });
  }

  private handleAvailabilityChange(change: Partial<Availability>): void {
    const previous = this.store.getState();
    this.store.setState(change);
    const isBluetoothRestored = change.bluetooth === 'on' && previous.bluetooth !== 'on';
    const isNfcRestored = change.nfc === 'on' && previous.nfc !== 'on';
    if (!isBluetoothRestored && !isNfcRestored) return;
    this.registry.listConnections().forEach((connection) => connection.retryNow());
  }

  private handleForeground(isForeground: boolean): void {
    // The system may end a background app without notice.
    if (!isForeground) return void this.lastReads.saveTimes();
    this.availability.refreshStates();
    for (const connection of this.registry.listConnections()) {
      connection.reopenIfTcp();
      connection.retryNow();
    }
  }
}

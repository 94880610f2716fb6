import type { Clock } from '../../common/Clock';
import type { Device } from '../../configuration/schemas/deviceSchema';
import type { MeasurementSettings } from '../../configuration/schemas/measurementSchema';
import type { ParserMemory } from '../parsers/Parser';
import type { Reading } from '../Reading';
import { createReadingDecoder, type ReadingDecoder } from '../ReadingDecoder';
import type { Connection } from '../transports/Transport';
import { hasDecoderChange } from './deviceChanges';
import { DevicePoller } from './DevicePoller';

interface ReaderSessionOptions {
  device: Device;
  memory: ParserMemory;
  clock: Clock;
  getMeasurement(): MeasurementSettings;
  onReading(reading: Reading): void;
  onUnresponsive(): void;
}

/** The protocol side of one connection: its decoder, its polls and its RFID inventory. */
export class ReaderSession {
  decoder: ReadingDecoder;
  private device: Device;
  private connection: Connection | null = null;
  private poller: DevicePoller | null = null;
  private isInventoryRunning = false;

  /** The decoder exists before the connection, because a reader may send during the handshake. */
  constructor(private readonly options: ReaderSessionOptions) {
    this.device = options.device;
    this.decoder = this.createDecoder();
  }

  start(connection: Connection): void {
    this.connection = connection;
    this.decoder.start();
    const { pollCommand } = this.device;
    if (pollCommand === null) return;
    const { clock, onUnresponsive } = this.options;
    const write = (bytes: Uint8Array): void => this.writeBytes(bytes);
    this.poller = new DevicePoller({ pollCommand, clock, write, onUnresponsive });
  }

  pushBytes(bytes: Uint8Array): void {
    this.poller?.recordReply();
    this.decoder.pushBytes(bytes);
  }

  /** Replaces the decoder if `device` decodes differently. The connection stays open. */
  updateDevice(device: Device): void {
    const isChanged = hasDecoderChange(this.device, device);
    this.device = device;
    if (!isChanged) return;
    this.dispose();
    this.decoder = this.createDecoder();
    if (this.connection) this.start(this.connection);
  }

  getInventoryState(): 'stopped' | 'running' | null {
    if (!this.connection || !this.decoder.inventory) return null;
    return this.isInventoryRunning ? 'running' : 'stopped';
  }

  setInventoryRunning(shouldRun: boolean): void {
    if (this.getInventoryState() === null) return;
    this.isInventoryRunning = shouldRun;
    if (shouldRun) this.decoder.inventory?.start();
    else this.decoder.inventory?.stop();
  }

  dispose(): void {
    this.isInventoryRunning = false;
    this.poller?.dispose();
    this.poller = null;
    this.decoder.dispose();
  }

  private createDecoder(): ReadingDecoder {
    const { device } = this;
    const { memory, clock, getMeasurement, onReading } = this.options;
    const write = (bytes: Uint8Array): void => this.writeBytes(bytes);
    return createReadingDecoder({ device, memory, getMeasurement, clock, write, onReading });
  }

  private writeBytes(bytes: Uint8Array): void {
    // A broken link is reported through onClose, and a reader that takes no writes still sends.
    this.connection?.write(bytes).catch(() => undefined);
  }
}

import type { Clock } from '../../common/Clock';
import { runOnAbort } from '../abortSignals';
import type { BleCentral, BleScanListener } from './BleCentral';

/** Android downgrades a long-running scan until it reports nothing. A restart prevents that. */
export const SCAN_RESTART_INTERVAL_MS = 4 * 60_000;

/** Runs the system's single BLE scan for as long as discovery or a beacon device listens. */
export class SharedBleScan {
  private readonly listeners = new Set<BleScanListener>();
  private scanController: AbortController | null = null;

  constructor(private readonly options: { central: BleCentral; clock: Clock }) {}

  /** Calls `listener` until `signal` aborts or the scan fails. */
  addListener(listener: BleScanListener, signal: AbortSignal): void {
    this.listeners.add(listener);
    if (!this.scanController) this.startScan();
    runOnAbort(signal, () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.stopScan();
    });
  }

  private startScan(): void {
    const { central, clock } = this.options;
    this.scanController = new AbortController();
    const { signal } = this.scanController;
    const cancelRestart = clock.startTimer(SCAN_RESTART_INTERVAL_MS, () => {
      this.stopScan();
      this.startScan();
    });
    runOnAbort(signal, cancelRestart);
    central.startScan(
      {
        onAdvertisement: (advertisement) =>
          this.listeners.forEach((listener) => listener.onAdvertisement(advertisement)),
        onFailure: () => this.handleFailure(),
      },
      signal,
    );
  }

  private stopScan(): void {
    this.scanController?.abort();
    this.scanController = null;
  }

  private handleFailure(): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    this.stopScan();
    listeners.forEach((listener) => listener.onFailure());
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../common/Clock';
import type { UpdateScheduler } from '../common/UpdateScheduler';
import { runOnAbort } from './abortSignals';
import { getBeaconId } from './beacons/beaconIds';
import type { BleAdvertisement } from './bluetooth/BleCentral';
import type { PairedReader } from './bluetooth/ClassicBluetooth';
import { describeAdvertisement, type NearbyReader } from './bluetooth/describeAdvertisement';
import type { DeviceServices } from './DeviceServices';

export const DISCOVERY_DURATION_MS = 15_000;
export const MAX_DISCOVERY_RESULT_COUNT = 200;

interface NearbyBeacon {
  beaconId: string;
  rssiDbm: number;
}

/** Both lists are in order of first sighting, so that a row does not move under a finger. */
interface DiscoveryState {
  phase: 'idle' | 'searching' | 'finished';
  readers: readonly NearbyReader[];
  beacons: readonly NearbyBeacon[];
}

interface DeviceDiscoveryOptions extends Pick<DeviceServices, 'radio' | 'bleScan' | 'classic'> {
  clock: Clock;
  scheduler: UpdateScheduler;
}

/** Ignores a new key once `results` is full. */
function upsertResult<Value>(results: Map<string, Value>, key: string, value: Value): void {
  if (results.has(key) || results.size < MAX_DISCOVERY_RESULT_COUNT) results.set(key, value);
}

/** Finds the readers that Add device offers. */
export class DeviceDiscovery {
  readonly store: StoreApi<DiscoveryState> = createStore<DiscoveryState>(() => ({
    phase: 'idle',
    readers: [],
    beacons: [],
  }));
  private readonly readers = new Map<string, NearbyReader>();
  private readonly beacons = new Map<string, NearbyBeacon>();
  private controller: AbortController | null = null;

  constructor(private readonly options: DeviceDiscoveryOptions) {}

  /** Asks for the Bluetooth permission, then searches. Finishes at once without Bluetooth. */
  async start(): Promise<void> {
    const { radio, bleScan, clock } = this.options;
    this.stop();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ phase: 'searching' });

    const bluetoothState = await radio.requestAccess();
    if (signal.aborted) return;
    const finishSearch = (): void => this.endSearch('finished');
    if (bluetoothState !== 'on') return finishSearch();
    runOnAbort(signal, clock.startTimer(DISCOVERY_DURATION_MS, finishSearch));
    bleScan.addListener(
      { onAdvertisement: (item) => this.recordAdvertisement(item), onFailure: finishSearch },
      signal,
    );
  }

  /** Ends the search and clears its results. */
  stop(): void {
    this.readers.clear();
    this.beacons.clear();
    this.endSearch('idle');
  }

  /** Asks for the Bluetooth permission. Returns no readers without Bluetooth. */
  async listPairedReaders(): Promise<PairedReader[]> {
    const { radio, classic } = this.options;
    return (await radio.requestAccess()) === 'on' ? classic.listPairedReaders() : [];
  }

  private endSearch(phase: DiscoveryState['phase']): void {
    this.controller?.abort();
    this.publishResults();
    this.store.setState({ phase });
  }

  private recordAdvertisement(advertisement: BleAdvertisement): void {
    const reader = describeAdvertisement(advertisement);
    if (reader) {
      // A device can spread its name and its services over several advertisements.
      const known = this.readers.get(reader.bleId);
      const description = known?.isRecognized && !reader.isRecognized ? known : reader;
      const name = advertisement.name ?? known?.name ?? reader.name;
      const { rssiDbm } = reader;
      upsertResult(this.readers, reader.bleId, { ...description, name, rssiDbm });
    }
    const beaconId = getBeaconId(advertisement);
    if (beaconId !== null) {
      upsertResult(this.beacons, beaconId, { beaconId, rssiDbm: advertisement.rssiDbm });
    }
    if (reader || beaconId !== null) this.options.scheduler.scheduleUpdate(this.publishResults);
  }

  private readonly publishResults = (): void => {
    this.store.setState({
      readers: [...this.readers.values()],
      beacons: [...this.beacons.values()],
    });
  };
}

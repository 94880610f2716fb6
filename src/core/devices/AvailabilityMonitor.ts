import type { Unsubscribe } from '../common/Unsubscribe';
import type { DeviceServices } from './DeviceServices';
import type { DevicesState } from './DevicesState';

export type Availability = Pick<DevicesState, 'bluetooth' | 'nfc'>;

interface AvailabilityMonitorOptions extends Pick<DeviceServices, 'radio' | 'nfc'> {
  onChange(change: Partial<Availability>): void;
}

/** Follows the state of Bluetooth and NFC without ever showing a permission prompt. */
export class AvailabilityMonitor {
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: AvailabilityMonitorOptions) {
    const { radio, nfc, onChange } = options;
    this.subscriptions = [
      radio.subscribeToState((bluetooth) => onChange({ bluetooth })),
      nfc.adapter.subscribeToState((state) => onChange({ nfc: state })),
    ];
  }

  /** Reads both states again; no event reports a permission changed in the system settings. */
  refreshStates(): void {
    const { radio, nfc, onChange } = this.options;
    void radio.getState().then((bluetooth) => onChange({ bluetooth }));
    void nfc.adapter.getState().then((state) => onChange({ nfc: state }));
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}

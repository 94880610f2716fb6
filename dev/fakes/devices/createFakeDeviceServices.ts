import { systemClock, type Clock } from '../../../src/core/common/Clock';
import {
  assembleDeviceServices,
  type DeviceServices,
} from '../../../src/core/devices/DeviceServices';
import type { Transport } from '../../../src/core/devices/transports/Transport';
import { createRelayTcpModule } from '../../tcp-adapter/createRelayTcpModule';
import { FakeBleCentral } from './FakeBleCentral';
import { FakeBluetoothRadio } from './FakeBluetoothRadio';
import { FakeClassicBluetooth } from './FakeClassicBluetooth';
import { FakeNfcAdapter } from './FakeNfcAdapter';
import { FakeTcpModule, TCP_FAULT_MESSAGES } from './FakeTcpModule';

export interface FakeDeviceServices extends DeviceServices {
  controls: {
    radio: FakeBluetoothRadio;
    ble: FakeBleCentral;
    classic: FakeClassicBluetooth;
    tcp: FakeTcpModule;
    nfc: FakeNfcAdapter;
  };
}

interface FakeDeviceServicesOptions {
  clock?: Clock;
  /** Replaces the transport of every kind. */
  transport?: Transport;
  /** The WebSocket relay through which the stand-in TCP adapter's port is reached. */
  relayUrl?: string;
}

/** Runs the production transports on fakes of the native libraries. */
export function createFakeDeviceServices(
  options: FakeDeviceServicesOptions = {},
): FakeDeviceServices {
  const { clock = systemClock, transport, relayUrl } = options;
  const controls = {
    radio: new FakeBluetoothRadio(),
    ble: new FakeBleCentral(),
    classic: new FakeClassicBluetooth(),
    tcp: new FakeTcpModule(),
    nfc: new FakeNfcAdapter(),
  };
  const services = assembleDeviceServices({
    clock,
    radio: controls.radio,
    central: controls.ble,
    classic: controls.classic,
    nfcAdapter: controls.nfc,
    tcp: {
      tcpModule: relayUrl ? createRelayTcpModule(relayUrl, controls.tcp) : controls.tcp,
      localNetworkDeniedPattern: new RegExp(TCP_FAULT_MESSAGES.localNetworkDenied),
    },
  });
  if (!transport) return { ...services, controls };

  const transports = {
    ble: transport,
    distanceMeter: transport,
    wifiSerial: transport,
    bluetoothClassic: transport,
    builtinNfc: transport,
    beacon: transport,
  };
  return { ...services, transports, controls };
}

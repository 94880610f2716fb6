import type { Clock } from '../common/Clock';
import type { DeviceKind } from '../configuration/schemas/deviceSchema';
import type { BleCentral } from './bluetooth/BleCentral';
import type { BluetoothRadio } from './bluetooth/BluetoothRadio';
import type { ClassicBluetooth } from './bluetooth/ClassicBluetooth';
import { SharedBleScan } from './bluetooth/SharedBleScan';
import { BuiltinNfc } from './nfc/BuiltinNfc';
import type { NfcAdapter } from './nfc/NfcAdapter';
import { BeaconTransport } from './transports/BeaconTransport';
import { BleTransport } from './transports/BleTransport';
import { ClassicTransport } from './transports/ClassicTransport';
import { NfcTransport } from './transports/NfcTransport';
import { TcpTransport, type TcpTransportOptions } from './transports/TcpTransport';
import type { Transport } from './transports/Transport';

export interface DeviceServices {
  transports: Record<Exclude<DeviceKind, 'keyboard'>, Transport>;
  radio: BluetoothRadio;
  bleScan: SharedBleScan;
  classic: ClassicBluetooth;
  nfc: BuiltinNfc;
}

/** The adapters of the native libraries, or their fakes. */
interface DeviceAdapters {
  clock: Clock;
  radio: BluetoothRadio;
  central: BleCentral;
  classic: ClassicBluetooth;
  tcp: TcpTransportOptions;
  nfcAdapter: NfcAdapter;
}

export function assembleDeviceServices(adapters: DeviceAdapters): DeviceServices {
  const { clock, radio, central, classic, tcp, nfcAdapter } = adapters;
  const bleScan = new SharedBleScan({ central, clock });
  const nfc = new BuiltinNfc(nfcAdapter);
  const bleTransport = new BleTransport({ radio, central });
  const transports = {
    ble: bleTransport,
    distanceMeter: bleTransport,
    wifiSerial: new TcpTransport(tcp),
    bluetoothClassic: new ClassicTransport({ radio, classic }),
    builtinNfc: new NfcTransport(nfc),
    beacon: new BeaconTransport({ radio, bleScan, clock }),
  };
  return { transports, radio, bleScan, classic, nfc };
}

import { systemClock } from '../../core/common/Clock';
import { assembleDeviceServices, type DeviceServices } from '../../core/devices/DeviceServices';
import { nativeBleCentral } from './nativeBleCentral';
import { NativeBluetoothRadio } from './NativeBluetoothRadio';
import { nativeClassicBluetooth } from './nativeClassicBluetooth';
import { NativeNfcAdapter } from './NativeNfcAdapter';
import { nativeTcp } from './nativeTcp';

export function createDeviceServices(): DeviceServices {
  return assembleDeviceServices({
    clock: systemClock,
    radio: new NativeBluetoothRadio(),
    central: nativeBleCentral,
    classic: nativeClassicBluetooth,
    tcp: nativeTcp,
    nfcAdapter: new NativeNfcAdapter(),
  });
}

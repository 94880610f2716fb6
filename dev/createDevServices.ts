import { Platform } from 'react-native';
import type { Services } from '../src/app/Services';
import { createSystemServices } from '../src/platform/createSystemServices';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakes/devices/createFakeDeviceServices';
import type { FakeDialogs } from './fakes/FakeDialogs';
import { FakeSecureStore } from './fakes/FakeSecureStore';
import { createPreviewServices } from './preview/createPreviewServices';
import { RELAY_URL } from './tcp-adapter/ports';

export interface DevServices extends Services {
  deviceServices: FakeDeviceServices;
  secureStore: FakeSecureStore;
}

/** A phone gets the real adapters with fake readers. A browser gets stand-ins for everything. */
export function createDevServices(previewDialogs: FakeDialogs): DevServices {
  const isPreview = Platform.OS === 'web';
  return {
    ...(isPreview ? createPreviewServices(previewDialogs) : createSystemServices()),
    // The relay listens on loopback, which a phone cannot reach.
    deviceServices: createFakeDeviceServices({ relayUrl: isPreview ? RELAY_URL : undefined }),
    // The PIN stays in memory, so a reload always leaves kiosk mode.
    secureStore: new FakeSecureStore(),
  };
}

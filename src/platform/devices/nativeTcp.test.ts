import net from 'node:net';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import {
  createTestDeviceManager,
  TCP_READER,
} from '../../../test/support/devices/createTestDeviceManager';
import { startLoopbackServer } from '../../../test/support/devices/loopbackTcp';
import { waitUntil } from '../../../test/support/waitUntil';
import { TcpTransport } from '../../core/devices/transports/TcpTransport';
import { nativeTcp } from './nativeTcp';

const mockNetworkListeners = new Set();
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ type: 'WIFI' }),
  addNetworkStateListener(listener) {
    mockNetworkListeners.add(listener);
    return { remove: () => mockNetworkListeners.delete(listener) };
  },
}));

test.each([
  ['NONE', 'disconnected'],
  ['CELLULAR', 'disconnected'],
  ['WIFI', 'connected'],
])('on Android, network type %s leaves a Wi-Fi connection %s', async (type, expectedState) => {
  const { port, close } = await startLoopbackServer();
  const transports = { wifiSerial: new TcpTransport({ ...nativeTcp, tcpModule: net }) };
  const { devices, getStatus } = await createTestDeviceManager(
    { ...TCP_READER, port },
    { transports },
  );
  await waitUntil(() => getStatus().state === 'connected');

  mockNetworkListeners.forEach((listener) => listener({ type }));
  await waitForNextTask();

  const { state } = getStatus();
  await devices.close();
  await close();
  expect(state).toBe(expectedState);
  expect(mockNetworkListeners.size).toBe(0);
});

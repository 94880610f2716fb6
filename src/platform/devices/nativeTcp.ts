import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';
import { runOnAbort } from '../../core/devices/abortSignals';
import { CONNECT_TIMEOUT_MS } from '../../core/devices/connection/DeviceConnection';
import type { TcpTransportOptions } from '../../core/devices/transports/TcpTransport';

/**
 * Android aborts a socket when its network is lost, and react-native-tcp-socket discards that read
 * error. Events also come for a change of signal strength, so only a new type counts.
 */
function watchNetwork(onChange: () => void, signal: AbortSignal): void {
  const initialState = getNetworkStateAsync();
  const subscription = addNetworkStateListener(async ({ type }) => {
    if (type !== (await initialState).type) onChange();
  });
  runOnAbort(signal, () => subscription.remove());
}

export const nativeTcp: TcpTransportOptions = {
  tcpModule: {
    // On Android each pending attempt blocks one of two threads, and by default without limit.
    createConnection: (address, onConnect) =>
      TcpSockets.createConnection({ ...address, connectTimeout: CONNECT_TIMEOUT_MS }, onConnect),
  },
  // Neither system has a query for this permission. On Android, EHOSTUNREACH is an absent host.
  localNetworkDeniedPattern: Platform.OS === 'ios' ? /No route to host/ : /EPERM|EACCES/,
  watchNetwork: Platform.OS === 'android' ? watchNetwork : undefined,
};

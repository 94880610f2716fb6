import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';
import { CONNECT_TIMEOUT_MS } from '../../core/devices/connection/DeviceConnection';
import type { TcpTransportOptions } from '../../core/devices/transports/TcpTransport';

export const nativeTcp: TcpTransportOptions = {
  tcpModule: {
    // On Android each pending attempt blocks one of two threads, and by default without limit.
    createConnection: (address, onConnect) =>
      TcpSockets.createConnection({ ...address, connectTimeout: CONNECT_TIMEOUT_MS }, onConnect),
  },
  // Neither system has a query for this permission. On Android, EHOSTUNREACH is an absent host.
  localNetworkDeniedPattern: Platform.OS === 'ios' ? /No route to host/ : /EPERM|EACCES/,
};

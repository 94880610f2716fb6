import type { TcpModule } from '../../src/core/devices/transports/TcpTransport';
import { FakeTcpSocket } from '../fakes/devices/FakeTcpSocket';
import { TCP_ADAPTER_PORT } from './ports';

/**
 * Gives the preview, which cannot open TCP sockets, the lines written to the stand-in adapter.
 * Every connection is one of `baseModule`, so the simulator's readings and faults still apply; a
 * connection to `TCP_ADAPTER_PORT` also receives what the relay forwards.
 */
export function createRelayTcpModule(relayUrl: string, baseModule: TcpModule): TcpModule {
  return {
    createConnection(address, onConnect) {
      const baseSocket = baseModule.createConnection(address, onConnect);
      if (address.port !== TCP_ADAPTER_PORT) return baseSocket;

      const webSocket = new WebSocket(relayUrl);
      webSocket.binaryType = 'arraybuffer';
      const socket = new FakeTcpSocket({
        onWrite(bytes) {
          baseSocket.write(bytes);
          if (webSocket.readyState === WebSocket.OPEN) webSocket.send(Uint8Array.from(bytes));
        },
        onDestroy() {
          baseSocket.destroy();
          webSocket.close();
        },
      });
      webSocket.onmessage = (event) => socket.listeners.data?.(new Uint8Array(event.data));
      baseSocket.on('data', (data) => socket.listeners.data?.(data as Uint8Array));
      baseSocket.on('error', (error) => socket.listeners.error?.(error));
      baseSocket.on('close', () => socket.listeners.close?.());
      return socket;
    },
  };
}

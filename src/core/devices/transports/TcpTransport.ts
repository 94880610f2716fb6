import type { Device } from '../../configuration/schemas/deviceSchema';
import { runOnAbort } from '../abortSignals';
import { ConnectionError, type ConnectionFailure } from './ConnectionError';
import type { Connection, ConnectionListener, Transport } from './Transport';

/** The part of Node's `net.Socket` that react-native-tcp-socket also has. */
export interface TcpSocket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: unknown) => void): unknown;
  on(event: 'end' | 'close', listener: () => void): unknown;
  write(bytes: Uint8Array): unknown;
  setKeepAlive(isEnabled: boolean): unknown;
  destroy(): unknown;
}

export interface TcpModule {
  createConnection(options: { host: string; port: number }, onConnect: () => void): TcpSocket;
}

export interface TcpTransportOptions {
  tcpModule: TcpModule;
  /** Matches the error that this system gives an app without access to the local network. */
  localNetworkDeniedPattern: RegExp;
  /** For a module that misses the loss of a socket's network. Listens until `signal` aborts. */
  watchNetwork?(onChange: () => void, signal: AbortSignal): void;
}

export class TcpTransport implements Transport {
  constructor(private readonly options: TcpTransportOptions) {}

  connect(device: Device, listener: ConnectionListener, signal: AbortSignal): Promise<Connection> {
    return new Promise((resolve, reject) => {
      const { host, port } = device;
      if (host === null || port === null) throw new Error(`Device ${device.id} has no address`);
      let phase: 'connecting' | 'open' | 'closed' = 'connecting';

      const socket = this.options.tcpModule.createConnection({ host, port }, () => {
        if (phase === 'closed') return;
        phase = 'open';
        socket.setKeepAlive(true);
        this.options.watchNetwork?.(() => handleEnd(), signal);
        resolve({
          async write(bytes) {
            // On Android, a write to a closed socket throws in native code and ends the app.
            if (phase !== 'open') throw new Error(`The socket to ${host}:${port} is closed`);
            socket.write(bytes);
          },
        });
      });
      const handleEnd = (cause?: unknown): void => {
        const previousPhase = phase;
        phase = 'closed';
        if (previousPhase === 'open') listener.onClose();
        else reject(new ConnectionError(this.classifyError(cause), { cause }));
      };

      socket.on('data', (data) => {
        // Both modules emit strings only after setEncoding(), which is never called.
        if (phase === 'open') listener.onBytes(data as Uint8Array);
      });
      socket.on('error', handleEnd);
      socket.on('end', () => handleEnd());
      socket.on('close', () => handleEnd());
      runOnAbort(signal, () => {
        phase = 'closed';
        socket.destroy();
        handleEnd();
      });
    });
  }

  private classifyError(error: unknown): ConnectionFailure {
    // react-native-tcp-socket reports only the system's message, with no error code.
    const message = String(error);
    if (/refused/i.test(message)) return 'refused';
    if (this.options.localNetworkDeniedPattern.test(message)) return 'localNetworkDenied';
    return 'unreachable';
  }
}

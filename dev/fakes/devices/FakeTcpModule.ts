import type { TcpModule, TcpSocket } from '../../../src/core/devices/transports/TcpTransport';
import { FakeTcpSocket } from './FakeTcpSocket';

type TcpFault = 'refused' | 'timeout' | 'localNetworkDenied';

/** The messages that iOS gives. */
export const TCP_FAULT_MESSAGES = {
  refused: 'Connection refused',
  localNetworkDenied: 'No route to host',
};

/** In-memory serial adapters that answer at every host and port. */
export class FakeTcpModule implements TcpModule {
  /** Receives what the app writes to an adapter. */
  onWrite: (bytes: Uint8Array, port: number) => void = () => undefined;
  attemptCount = 0;
  private fault: TcpFault | null = null;
  /** The port of each socket that has not been destroyed. */
  private readonly ports = new Map<FakeTcpSocket, number>();

  get socketCount(): number {
    return this.ports.size;
  }

  /** A fault closes the open sockets and fails later attempts. */
  setFault(fault: TcpFault | null): void {
    this.fault = fault;
    if (fault) [...this.ports.keys()].forEach((socket) => socket.listeners.close?.());
  }

  /** Sends `bytes` to the sockets connected to `port`, or to all of them. */
  emitBytes(bytes: Uint8Array, port?: number): void {
    this.ports.forEach((socketPort, socket) => {
      if (port === undefined || port === socketPort) socket.listeners.data?.(bytes);
    });
  }

  createConnection({ port }: { port: number }, onConnect: () => void): TcpSocket {
    const socket: FakeTcpSocket = new FakeTcpSocket({
      onWrite: (bytes) => this.onWrite(bytes, port),
      onDestroy: () => this.ports.delete(socket),
    });
    this.attemptCount += 1;
    this.ports.set(socket, port);
    void Promise.resolve().then(() => {
      if (this.fault === null) onConnect();
      else if (this.fault !== 'timeout') socket.listeners.error?.(TCP_FAULT_MESSAGES[this.fault]);
    });
    return socket;
  }
}

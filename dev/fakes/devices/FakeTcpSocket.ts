import type { TcpSocket } from '../../../src/core/devices/transports/TcpTransport';

interface SocketListeners {
  data(bytes: Uint8Array): void;
  error(error: unknown): void;
  end(): void;
  close(): void;
}

/** A socket whose other end is a pair of callbacks. It holds one listener for each event. */
export class FakeTcpSocket implements TcpSocket {
  readonly listeners: Partial<SocketListeners> = {};

  constructor(private readonly peer: { onWrite(bytes: Uint8Array): void; onDestroy(): void }) {}

  on<Event extends keyof SocketListeners>(event: Event, listener: SocketListeners[Event]): void {
    this.listeners[event] = listener;
  }

  write(bytes: Uint8Array): void {
    this.peer.onWrite(bytes);
  }

  setKeepAlive(): void {}

  destroy(): void {
    this.peer.onDestroy();
  }
}

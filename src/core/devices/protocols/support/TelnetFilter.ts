import type { Clock } from '../../../common/Clock';

const IAC = 0xff;
const SUBNEGOTIATION_BEGIN = 0xfa;
const SUBNEGOTIATION_END = 0xf0;
/** WILL, WONT, DO and DONT, which follow this value, each take an option byte. */
const FIRST_OPTION_COMMAND = 0xfb;
// Noise can look like the start of a sequence. These limits keep it from consuming later readings.
const MAX_SUBNEGOTIATION_BYTES = 256;
const SEQUENCE_TIMEOUT_MS = 1000;

type State = 'data' | 'command' | 'option' | 'subnegotiation' | 'subnegotiationCommand';

/** Removes the telnet sequences that serial adapters add to a stream. They may span chunks. */
export class TelnetFilter {
  private state: State = 'data';
  private subnegotiationByteCount = 0;
  private lastChunkTimeMs = 0;

  constructor(private readonly clock: Clock) {}

  filterChunk(chunk: Uint8Array): Uint8Array {
    if (this.state === 'data' && !chunk.includes(IAC)) return chunk;
    const timeMs = this.clock.getMonotonicTimeMs();
    if (timeMs - this.lastChunkTimeMs > SEQUENCE_TIMEOUT_MS) this.state = 'data';
    this.lastChunkTimeMs = timeMs;
    return chunk.filter((byte) => this.consumeByte(byte));
  }

  /** Advances the state, and returns true if `byte` is data. */
  private consumeByte(byte: number): boolean {
    switch (this.state) {
      case 'data':
        if (byte === IAC) this.state = 'command';
        return byte !== IAC;
      case 'command':
        this.subnegotiationByteCount = 0;
        if (byte === SUBNEGOTIATION_BEGIN) this.state = 'subnegotiation';
        else this.state = byte >= FIRST_OPTION_COMMAND && byte !== IAC ? 'option' : 'data';
        // A doubled IAC is one data byte, and a byte that is no command followed a stray IAC.
        return byte === IAC || byte < SUBNEGOTIATION_END;
      case 'option':
        this.state = 'data';
        return false;
      case 'subnegotiation':
        if (++this.subnegotiationByteCount > MAX_SUBNEGOTIATION_BYTES) this.state = 'data';
        else if (byte === IAC) this.state = 'subnegotiationCommand';
        return false;
      case 'subnegotiationCommand':
        this.state = byte === SUBNEGOTIATION_END ? 'data' : 'subnegotiation';
        return false;
    }
  }
}

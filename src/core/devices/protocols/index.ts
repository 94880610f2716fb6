import type { Device } from '../../configuration/schemas/deviceSchema';
import { createBoschGlmProtocol } from './boschGlm';
import { createIdleTimeoutProtocol } from './idleTimeout';
import { createLeicaDistoProtocol } from './leicaDisto';
import { createLineProtocol } from './line';
import { createPn532Protocol } from './pn532';
import type { CreateProtocol } from './Protocol';
import { createR200Protocol } from './r200';
import { createStxEtxProtocol } from './stxEtx';
import { createTslAsciiProtocol } from './tslAscii';

export const PROTOCOLS: Record<Device['protocol'], CreateProtocol> = {
  line: createLineProtocol,
  stxEtx: createStxEtxProtocol,
  idleTimeout: createIdleTimeoutProtocol,
  leicaDisto: createLeicaDistoProtocol,
  boschGlm: createBoschGlmProtocol,
  tslAscii: createTslAsciiProtocol,
  r200: createR200Protocol,
  pn532: createPn532Protocol,
};

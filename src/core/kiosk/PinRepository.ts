import type { SecureStore } from '../common/systemServices';
import { pinHashSchema, type PinHash } from './pinHash';

const PIN_HASH_KEY = 'kiosk.pinHash';
const FAILURE_COUNT_KEY = 'kiosk.failureCount';

interface StoredPin {
  pinHash: PinHash | null;
  failureCount: number;
}

/** Stores the PIN hash and the failure count. Each method rejects if the secure store fails. */
export class PinRepository {
  constructor(private readonly secureStore: SecureStore) {}

  async readPin(): Promise<StoredPin> {
    const pinHashJson = await this.secureStore.getItem(PIN_HASH_KEY);
    const failureCountText = await this.secureStore.getItem(FAILURE_COUNT_KEY);
    return {
      pinHash: pinHashJson === null ? null : pinHashSchema.parse(JSON.parse(pinHashJson)),
      failureCount: Number(failureCountText) || 0,
    };
  }

  writePinHash(pinHash: PinHash): Promise<void> {
    return this.secureStore.setItem(PIN_HASH_KEY, JSON.stringify(pinHash));
  }

  writeFailureCount(failureCount: number): Promise<void> {
    return this.secureStore.setItem(FAILURE_COUNT_KEY, String(failureCount));
  }

  async deletePin(): Promise<void> {
    await this.secureStore.deleteItem(PIN_HASH_KEY);
    await this.secureStore.deleteItem(FAILURE_COUNT_KEY);
  }
}

import type { SecureStore } from '../../src/core/common/systemServices';

/** An in-memory secure store whose reads and writes can be made to fail. */
export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailReads) throw new Error(`getItem failed for key ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrites) throw new Error(`setItem failed for key ${key}`);
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    if (this.shouldFailWrites) throw new Error(`deleteItem failed for key ${key}`);
    this.items.delete(key);
  }
}

export const PAGE_BYTES = 4;
export const READ_BLOCK_BYTES = 16;
/** A one-byte page index reaches no further. */
export const MAX_MEMORY_BYTES = 1024;

/** The two commands of an NFC Forum Type 2 tag (NTAG, MIFARE Ultralight). */
export interface Type2Commands {
  /** Returns the `READ_BLOCK_BYTES` bytes that start at `pageIndex`. */
  readBlock(pageIndex: number): Promise<Uint8Array>;
  writePage(pageIndex: number, bytes: Uint8Array): Promise<void>;
}

/** Byte access to the tag's memory, with a cache of the blocks that were read. */
export class Type2Memory {
  private readonly image = new Uint8Array(MAX_MEMORY_BYTES);
  private readonly loadedBlocks = new Set<number>();

  constructor(private readonly commands: Type2Commands) {}

  async readBytes(addresses: number[]): Promise<Uint8Array> {
    for (const address of addresses) await this.loadBlock(address);
    return Uint8Array.from(addresses, (address) => this.image[address] ?? 0);
  }

  /** Writes `bytes[i]` to `addresses[i]` in ascending order, as far as both lists reach. */
  async writeBytes(addresses: number[], bytes: number[]): Promise<void> {
    const pageIndexes = new Set<number>();
    for (const [index, address] of addresses.slice(0, bytes.length).entries()) {
      await this.loadBlock(address);
      this.image[address] = bytes[index] ?? 0;
      pageIndexes.add(Math.floor(address / PAGE_BYTES));
    }
    for (const pageIndex of pageIndexes) {
      const address = pageIndex * PAGE_BYTES;
      await this.commands.writePage(pageIndex, this.image.slice(address, address + PAGE_BYTES));
    }
  }

  clearCache(): void {
    this.loadedBlocks.clear();
  }

  private async loadBlock(address: number): Promise<void> {
    const blockAddress = address - (address % READ_BLOCK_BYTES);
    if (this.loadedBlocks.has(blockAddress)) return;
    this.image.set(await this.commands.readBlock(blockAddress / PAGE_BYTES), blockAddress);
    this.loadedBlocks.add(blockAddress);
  }
}

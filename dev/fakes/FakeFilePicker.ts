import type { FilePicker, PickedFile } from '../../src/core/common/systemServices';

/** Returns the file given to `setNextFile` once. Without one, the user cancels. */
export class FakeFilePicker implements FilePicker {
  private nextFile: PickedFile | null = null;

  setNextFile(text: string, fileName = 'configuration.json'): void {
    const byteCount = new TextEncoder().encode(text).length;
    this.nextFile = { fileName, byteCount, readText: async () => text };
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = this.nextFile;
    this.nextFile = null;
    return file;
  }
}

import type { FilePicker, PickedFile } from '../../src/core/common/systemServices';
import { countUtf8Bytes } from '../../src/core/configuration/fileFormat';

/** Returns the file given to `setNextFile` once. Without one, the user cancels. */
export class FakeFilePicker implements FilePicker {
  private nextFile: PickedFile | null = null;

  setNextFile(text: string, fileName = 'configuration.json'): void {
    this.nextFile = { fileName, byteCount: countUtf8Bytes(text), readText: async () => text };
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = this.nextFile;
    this.nextFile = null;
    return file;
  }
}

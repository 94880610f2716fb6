import type { ScreenWakeLock } from '../../src/core/common/systemServices';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isKeepingAwake = false;

  setKeepAwake(shouldKeepAwake: boolean): void {
    this.isKeepingAwake = shouldKeepAwake;
  }
}

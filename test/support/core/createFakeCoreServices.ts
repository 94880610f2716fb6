import { randomUUID } from 'node:crypto';
import { createFakeDeviceServices } from '../../../dev/fakes/devices/createFakeDeviceServices';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeFeedbackPlayer } from '../../../dev/fakes/FakeFeedbackPlayer';
import { FakePrinter } from '../../../dev/fakes/FakePrinter';
import { FakeScreenWakeLock } from '../../../dev/fakes/FakeScreenWakeLock';
import { FakeSecureStore } from '../../../dev/fakes/FakeSecureStore';
import { FakeSystemLinks } from '../../../dev/fakes/FakeSystemLinks';
import type { Clock } from '../../../src/core/common/Clock';
import { openTestConnection } from '../storage/openTestConnection';

/** Stand-ins for the platform, around in-memory SQLite. */
export function createFakeCoreServices<TestClock extends Clock>(clock: TestClock) {
  return {
    clock,
    generateId: randomUUID,
    openSqlConnection: () => openTestConnection(),
    secureStore: new FakeSecureStore(),
    deviceServices: createFakeDeviceServices({ clock }),
    appLifecycle: new FakeAppLifecycle(),
    feedbackPlayer: new FakeFeedbackPlayer(),
    printer: new FakePrinter(),
    systemLinks: new FakeSystemLinks(),
    screenWakeLock: new FakeScreenWakeLock(),
  };
}

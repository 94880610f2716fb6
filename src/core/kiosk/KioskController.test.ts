import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { FakeScreenWakeLock } from '../../../dev/fakes/FakeScreenWakeLock';
import { FakeSecureStore } from '../../../dev/fakes/FakeSecureStore';
import { createTestConfiguration } from '../../../test/support/configuration/createTestConfiguration';
import { FakeClock } from '../../../test/support/FakeClock';
import { KioskController, MAX_BLOCKED_HOST_COUNT } from './KioskController';

const PIN = '2468';
const START_URL = 'https://example.test/';

let configuration;
let secureStore;
let screenWakeLock;
let kiosk;

const getProfile = () => configuration.store.getState().profile;

async function restartApp({ isNewDatabase = false } = {}) {
  kiosk?.dispose();
  screenWakeLock = new FakeScreenWakeLock();
  kiosk = await KioskController.load({
    configuration,
    secureStore,
    screenWakeLock,
    clock: new FakeClock(),
    generateId: randomUUID,
    isNewDatabase,
  });
}

async function installApp(profile = { startUrl: START_URL }) {
  ({ configuration } = await createTestConfiguration({ profile }));
  secureStore = new FakeSecureStore();
  await restartApp();
}

describe('enabling', () => {
  test('is refused without a PIN', async () => {
    await installApp();

    await expect(kiosk.enableKiosk()).rejects.toThrow('requires a PIN');
  });

  test('is refused without a start URL', async () => {
    await installApp({});
    await kiosk.pin.setPin(PIN);

    await expect(kiosk.enableKiosk()).rejects.toThrow('startUrl');
  });

  test('is undone at launch if the stored profile has no PIN', async () => {
    await installApp({ startUrl: START_URL, kioskEnabled: true });

    expect(kiosk.store.getState().isLocked).toBe(false);
    expect(getProfile().kioskEnabled).toBe(false);
  });
});

describe('while locked', () => {
  beforeEach(async () => {
    await installApp();
    await kiosk.pin.setPin(PIN);
    await kiosk.enableKiosk();
  });

  test('keeps the screen awake until the exit', async () => {
    expect(screenWakeLock.isKeepingAwake).toBe(true);

    await kiosk.pauseKiosk(PIN);

    expect(screenWakeLock.isKeepingAwake).toBe(false);
  });

  test('stays locked after a wrong PIN', async () => {
    await kiosk.pauseKiosk('0000');

    expect(kiosk.store.getState().isLocked).toBe(true);
  });

  test('pauses and closes the prompt after the correct PIN', async () => {
    kiosk.openExitPrompt();

    await kiosk.pauseKiosk(PIN);

    expect(kiosk.store.getState()).toMatchObject({
      isLocked: false,
      isPaused: true,
      isExitPromptOpen: false,
    });
  });

  test('stays paused while other settings change', async () => {
    await kiosk.pauseKiosk(PIN);

    await configuration.updateProfile({ soundOn: false });

    expect(kiosk.store.getState().isPaused).toBe(true);
  });

  test('locks again on resume', async () => {
    await kiosk.pauseKiosk(PIN);

    kiosk.resumeKiosk();

    expect(kiosk.store.getState()).toMatchObject({ isLocked: true, isPaused: false });
  });

  test('is locked as soon as a restart has loaded it, even if it was paused', async () => {
    await kiosk.pauseKiosk(PIN);

    await restartApp();

    expect(kiosk.store.getState().isLocked).toBe(true);
    expect(screenWakeLock.isKeepingAwake).toBe(true);
  });

  test('stays unlocked across a restart once disabled', async () => {
    await kiosk.pauseKiosk(PIN);
    await kiosk.disableKiosk();

    await restartApp();

    expect(kiosk.store.getState()).toMatchObject({ isLocked: false, isPaused: false });
  });

  test('cannot be disabled without the PIN', async () => {
    await expect(kiosk.disableKiosk()).rejects.toThrow('isLocked');
  });

  test('stays locked if the secure store is unreadable at launch', async () => {
    secureStore.shouldFailReads = true;

    await restartApp();

    expect(kiosk.store.getState().isLocked).toBe(true);
  });

  test('is disabled if the database was restored to a device without the PIN', async () => {
    secureStore.items.clear();

    await restartApp();

    expect(kiosk.store.getState().isLocked).toBe(false);
    expect(getProfile().kioskEnabled).toBe(false);
  });
});

describe('blocked hosts', () => {
  beforeEach(() => installApp());

  test('lists each host once, newest first', () => {
    ['a.test', 'b.test', '', 'a.test'].forEach((host) => kiosk.recordBlockedHost(host));

    expect(kiosk.store.getState().blockedHosts).toEqual(['a.test', 'b.test']);
  });

  test('is bounded', () => {
    for (let index = 0; index < 100; index++) kiosk.recordBlockedHost(`host${index}.test`);

    expect(kiosk.store.getState().blockedHosts).toHaveLength(MAX_BLOCKED_HOST_COUNT);
  });
});

test('no sequence of operations leaves kiosk mode on without a PIN and a start URL', async () => {
  const operations = {
    setPin: () => kiosk.pin.setPin(PIN, PIN),
    enable: () => kiosk.enableKiosk(),
    disable: () => kiosk.disableKiosk(),
    enterCorrectPin: () => kiosk.pauseKiosk(PIN),
    resume: async () => kiosk.resumeKiosk(),
    storeKioskEnabled: () => configuration.updateProfile({ kioskEnabled: true }),
    setStartUrl: () => configuration.updateProfile({ startUrl: START_URL }),
    clearStartUrl: () => configuration.updateProfile({ startUrl: '' }),
    toggleWriteFailure: async () => (secureStore.shouldFailWrites = !secureStore.shouldFailWrites),
    restart: () => restartApp(),
    restartWithNewDatabase: () => restartApp({ isNewDatabase: true }),
    restartWithoutPin: () => {
      secureStore.items.clear();
      return restartApp();
    },
  };
  const operationNames = fc.array(fc.constantFrom(...Object.keys(operations)), {
    minLength: 20,
    maxLength: 30,
  });
  let lockedStateCount = 0;

  const property = fc.asyncProperty(operationNames, async (names) => {
    await installApp();
    for (const name of names) {
      await Promise.allSettled([operations[name]()]);
      await new Promise(setImmediate);

      const { isLocked, isPaused } = kiosk.store.getState();
      const { kioskEnabled, startUrl } = getProfile();
      const meetsRequirements = secureStore.items.has('kiosk.pinHash') && startUrl !== '';
      expect(kioskEnabled && !meetsRequirements).toBe(false);
      expect(isLocked || isPaused).toBe(kioskEnabled);
      expect(screenWakeLock.isKeepingAwake).toBe(isLocked);
      if (isLocked) lockedStateCount++;
    }
  });

  await fc.assert(property, { seed: 6, numRuns: 30 });
  expect(lockedStateCount).toBeGreaterThan(0);
});

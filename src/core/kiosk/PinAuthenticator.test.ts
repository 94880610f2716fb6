import { randomUUID } from 'node:crypto';
import { FakeSecureStore } from '../../../dev/fakes/FakeSecureStore';
import { FakeClock } from '../../../test/support/FakeClock';
import { PinAuthenticator } from './PinAuthenticator';

const PIN = '2468';
const DAY_MS = 86_400_000;

let clock;
let secureStore;
let authenticator;

async function restartApp(options = {}) {
  authenticator?.dispose();
  clock = new FakeClock();
  authenticator = await PinAuthenticator.load({
    secureStore,
    clock,
    generateId: randomUUID,
    isNewDatabase: false,
    isPinExpected: false,
    ...options,
  });
}

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await authenticator.verifyPin('0000');
}

beforeEach(async () => {
  secureStore = new FakeSecureStore();
  await restartApp();
  await authenticator.setPin(PIN);
});

describe('PIN', () => {
  test('survives a restart', async () => {
    await restartApp();

    expect(await authenticator.verifyPin(PIN)).toEqual({ status: 'correct' });
  });

  test('is stored with a new salt each time', async () => {
    const getDigest = () => JSON.parse(secureStore.items.get('kiosk.pinHash')).digest;
    const firstDigest = getDigest();

    await authenticator.setPin(PIN, PIN);

    expect(getDigest()).not.toBe(firstDigest);
  });

  test('changes if the current PIN is given', async () => {
    await authenticator.setPin('13579', PIN);

    expect((await authenticator.verifyPin(PIN)).status).toBe('wrong');
    expect((await authenticator.verifyPin('13579')).status).toBe('correct');
  });

  test.each([undefined, '0000'])('does not change if currentPin is %s', async (currentPin) => {
    await expect(authenticator.setPin('13579', currentPin)).rejects.toThrow('currentPin');

    expect((await authenticator.verifyPin(PIN)).status).toBe('correct');
  });

  test('is deleted when the database is new', async () => {
    await enterWrongPins(5);

    await restartApp({ isNewDatabase: true });

    expect(authenticator.store.getState()).toEqual({ hasPin: false, lockoutSeconds: 0 });
    expect(secureStore.items.size).toBe(0);
  });
});

describe('lockout', () => {
  test('counts the remaining attempts across a restart', async () => {
    await enterWrongPins(2);
    await restartApp();

    const verification = await authenticator.verifyPin('0000');

    expect(verification).toEqual({ status: 'wrong', remainingAttemptCount: 2 });
  });

  test('resets the count after the correct PIN', async () => {
    await enterWrongPins(4);
    await authenticator.verifyPin(PIN);

    expect((await authenticator.verifyPin('0000')).remainingAttemptCount).toBe(4);
  });

  test('refuses the correct PIN until 60 seconds have elapsed', async () => {
    await enterWrongPins(5);

    clock.advanceByMs(59_999);
    expect((await authenticator.verifyPin(PIN)).status).toBe('lockedOut');
    clock.advanceByMs(1);
    expect((await authenticator.verifyPin(PIN)).status).toBe('correct');
  });

  test('counts concurrent attempts', async () => {
    const pins = ['0001', '0002', '0003', '0004', '0005', PIN];

    const verifications = await Promise.all(pins.map((pin) => authenticator.verifyPin(pin)));

    expect(verifications.at(-1).status).toBe('lockedOut');
  });

  test('survives a restart', async () => {
    await enterWrongPins(5);

    await restartApp();

    expect(authenticator.store.getState().lockoutSeconds).toBe(60);
    expect((await authenticator.verifyPin(PIN)).status).toBe('lockedOut');
  });

  test('does not return after it has ended and the app restarts', async () => {
    await enterWrongPins(5);
    await clock.advanceByMsAsync(60_000);

    await restartApp();

    expect(authenticator.store.getState().lockoutSeconds).toBe(0);
  });

  test.each([DAY_MS, -DAY_MS])('ignores a clock change of %d ms', async (offsetMs) => {
    await enterWrongPins(5);

    clock.shiftWallTimeByMs(offsetMs);
    clock.advanceByMs(10_000);

    expect(authenticator.store.getState().lockoutSeconds).toBe(50);
  });

  test('leaves no timer after dispose', async () => {
    await enterWrongPins(5);

    authenticator.dispose();

    expect(clock.pendingTimerCount).toBe(0);
  });
});

describe('failing secure store', () => {
  test('accepts no PIN while reads fail', async () => {
    secureStore.shouldFailReads = true;
    await restartApp({ isPinExpected: true });

    expect(await authenticator.verifyPin(PIN)).toEqual({ status: 'unavailable' });
  });

  test('accepts the PIN once reads work again', async () => {
    secureStore.shouldFailReads = true;
    await restartApp({ isPinExpected: true });
    secureStore.shouldFailReads = false;

    expect((await authenticator.verifyPin(PIN)).status).toBe('correct');
  });

  test('keeps the current PIN if the new one cannot be written', async () => {
    secureStore.shouldFailWrites = true;

    await expect(authenticator.setPin('13579', PIN)).rejects.toThrow('setItem failed');

    expect((await authenticator.verifyPin(PIN)).status).toBe('correct');
  });

  test('locks out even if the count cannot be written', async () => {
    secureStore.shouldFailWrites = true;

    await enterWrongPins(5);

    expect((await authenticator.verifyPin(PIN)).status).toBe('lockedOut');
  });
});

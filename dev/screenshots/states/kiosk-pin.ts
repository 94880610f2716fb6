import type { PreviewDriver } from '../PreviewDriver';
import { createPinScenario, KIOSK_SCENARIO, type ScreenshotState } from '../ScreenshotState';

async function openPrompt(driver: PreviewDriver): Promise<void> {
  await driver.waitForPage();
  await driver.evaluate(({ runtime }) => runtime.kiosk.openExitPrompt());
  await driver.waitForText('Enter PIN to exit kiosk');
}

async function openPinSetup(driver: PreviewDriver): Promise<void> {
  await driver.openSetting('Kiosk mode');
  await driver.press(/^(Set|Change) PIN/);
}

export const states: ScreenshotState[] = [
  { name: 'prompt', scenario: KIOSK_SCENARIO, arrange: openPrompt },
  {
    name: 'wrong',
    scenario: KIOSK_SCENARIO,
    async arrange(driver) {
      await openPrompt(driver);
      await driver.enterPin('1111');
      await driver.waitForText('Wrong PIN');
      await driver.typeDigits('2468');
    },
  },
  {
    name: 'lockout',
    scenario: KIOSK_SCENARIO,
    async arrange(driver) {
      await openPrompt(driver);
      for (let index = 0; index < 5; index++) await driver.enterPin('1111');
      await driver.waitForText('Too many wrong tries');
    },
  },
  {
    name: 'scan-refused',
    scenario: KIOSK_SCENARIO,
    async arrange(driver) {
      await openPrompt(driver);
      await driver.scanBarcode('4006381333931');
      await driver.waitForText('4006381333931');
    },
  },
  {
    name: 'landscape',
    scenario: KIOSK_SCENARIO,
    async arrange(driver) {
      await openPrompt(driver);
      await driver.page.setViewportSize({ width: 667, height: 375 });
      await driver.typeDigits('24');
    },
  },
  { name: 'set', arrange: openPinSetup },
  {
    name: 'set-mismatch',
    async arrange(driver) {
      await openPinSetup(driver);
      await driver.enterPin('2468');
      await driver.enterPin('2469');
      await driver.waitForText('didn’t match');
    },
  },
  {
    name: 'change',
    scenario: createPinScenario(),
    arrange: openPinSetup,
  },
];

import { createPinScenario, DEMO_PIN, type ScreenshotState } from '../ScreenshotState';

export const states: ScreenshotState[] = [
  { name: 'unconfigured', scenario: {}, arrange: (driver) => driver.openSetting('Kiosk mode') },
  {
    name: 'paused',
    scenario: createPinScenario({ kioskEnabled: true, idleResetSeconds: 300 }),
    async arrange(driver) {
      await driver.evaluate(({ runtime }, pin) => runtime.kiosk.pauseKiosk(pin), DEMO_PIN);
      await driver.openSetting('Kiosk mode');
    },
  },
  {
    name: 'hosts',
    scenario: createPinScenario({ allowedHosts: ['*.cdn.example.test', 'labels.example.test'] }),
    async arrange(driver) {
      await driver.evaluate(({ runtime }) => {
        runtime.kiosk.recordBlockedHost('tracking.parcel-carrier.eu-central.example.test');
        runtime.kiosk.recordBlockedHost('login.example.test');
      });
      await driver.openSetting('Allowed hosts');
    },
  },
  {
    name: 'hosts-invalid',
    scenario: {},
    async arrange(driver) {
      await driver.openSetting('Allowed hosts');
      await driver.fill('Add a host', 'our intranet');
      await driver.press('Add');
      await driver.waitForText('Enter a host');
    },
  },
];

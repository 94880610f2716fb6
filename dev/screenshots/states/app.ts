import type { ScreenshotState } from '../ScreenshotState';

export const states: ScreenshotState[] = [
  { name: 'storage-failed', shouldFailStorage: true },
  {
    name: 'unexpected-error',
    async arrange(driver) {
      await driver.evaluate(({ runtime }) => {
        // A store without a state makes the next render throw.
        runtime.inspector.store.setState(undefined as never, true);
      });
      await driver.waitForText('Something went wrong');
    },
  },
];

import { sendKeys } from '../support/browser/sendKeys';
import { createRuleByPicking, readPostedField, typeAddress } from './support/steps';
import { usePreview } from './support/usePreview';

const { launchApp } = usePreview();

test('goes from first launch to a keyboard scan that a picked rule posts', async () => {
  const app = await launchApp('phone');
  await typeAddress(app, 'wms.example.test/receiving');
  await createRuleByPicking(app, 'Quantity');
  await app.openTab('Browser');
  await app.page.waitForFunction(() => document.activeElement?.tagName === 'IFRAME');

  await sendKeys(await app.page.context().newCDPSession(app.page), '144\n');

  expect(await readPostedField(app, 'Quantity')).toBe('144');
  expect(await app.webPage.getByLabel('SKU').inputValue()).toBe('');
});

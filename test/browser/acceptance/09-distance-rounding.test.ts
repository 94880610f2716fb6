import { useBrowser } from '../../support/browser';

const { openScanPage } = useBrowser();

test('acceptance check 9: distance rounding posts 3.2004 m as 126 in', async () => {
  const { sendLines, expectValue } = await openScanPage({
    rules: [{ selector: '#sku' }],
    device: { parser: 'distance' },
    measurement: { unit: 'in', step: '1/8' },
  });

  sendLines('{ "distance_m": 3.2004 }');

  await expectValue('#sku', '126');
});

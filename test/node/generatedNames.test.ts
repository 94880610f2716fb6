import { isAuthoredId, isAuthoredName } from '../../src/page-script/inspection/generatedNames';

test.each(['sku', 'qty', 'txtSKU', 'txtSkuCode', 'bin-location', 'order_line_qty', 'itemIdInput'])(
  'accepts the ID %s',
  (id) => expect(isAuthoredId(id)).toBe(true),
);

test.each([
  '',
  ':r1:',
  '«ra»',
  '_r_a_',
  'radix-_r_b_',
  'mui-12',
  'ember318',
  'bdVaJa',
  'f-cafebabe',
  'in-xkqzrt',
])('refuses the ID %j', (id) => expect(isAuthoredId(id)).toBe(false));

test.each(['lines[0].sku', 'address2', 'ctl00$Main$txtSku'])('accepts the name %s', (name) =>
  expect(isAuthoredName(name)).toBe(true),
);

test.each([':r1:', 'field_8f3a', 'input-17', 'f1699999999'])('refuses the name %s', (name) =>
  expect(isAuthoredName(name)).toBe(false),
);

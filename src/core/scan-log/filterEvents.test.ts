import { createScanEvent } from '../../../test/support/core/createScanEvent';
import { groupEventsByFilter, searchEvents } from './filterEvents';

const barcode = createScanEvent('(01)4006381333931', { ruleName: 'SKU' });
const weight = createScanEvent('18.45', { rawValue: 'ST,18.45', unit: 'kg', deviceName: 'Scale' });
const tag = createScanEvent('E2801160', { status: 'duplicate', pageUrl: 'https://wms.test/count' });
const rejected = createScanEvent('ABC', { status: 'error', errorText: 'Value rejected by rule' });
const bin = createScanEvent('BIN-42', { status: 'noTarget' });
const events = [barcode, weight, tag, rejected, bin];

test.each([
  ['part of a value in another case', 'e280', [tag]],
  ['a value with its unit', '18.45 kg', [weight]],
  ['the raw value', 'ST,', [weight]],
  ['the device', 'scale', [weight]],
  ['the rule', 'sku', [barcode]],
  ['the reason', 'rejected', [rejected]],
  ['the page', '/count', [tag]],
  ['words from different fields', ' ring  bin ', [bin]],
  ['regex characters as text', '(01', [barcode]],
  ['everything for a blank query', '  ', events],
  ['nothing for an absent field', 'null', []],
])('finds %s', (_, query, expectedEvents) => {
  expect(searchEvents(events, query)).toEqual(expectedEvents);
});

test('groups errors and missing targets as failed', () => {
  expect(groupEventsByFilter(events)).toEqual({
    all: events,
    posted: [barcode, weight],
    duplicate: [tag],
    failed: [rejected, bin],
  });
});

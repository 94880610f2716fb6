import * as fc from 'fast-check';
import Papa from 'papaparse';
import { createScanEvent } from '../../../test/support/core/createScanEvent';
import { createCsvFile } from './createCsvFile';

const EXPORT_TIME_MS = Date.UTC(2027, 0, 2, 14, 30, 5);

function exportRows(events) {
  const { text } = createCsvFile(events, EXPORT_TIME_MS);
  return Papa.parse(text, { header: true, delimiter: ',', newline: '\r\n' }).data;
}

test('names the file after the export time', () => {
  expect(createCsvFile([], EXPORT_TIME_MS).fileName).toBe('scan-log-20270102T143005Z.csv');
});

test('starts with a byte order mark', () => {
  expect(createCsvFile([], EXPORT_TIME_MS).text).toMatch(/^\uFEFF"Time",/);
});

test('writes each field of an event to its column', () => {
  const event = createScanEvent('18.45', {
    rawValue: 'ST,GS,+ 18.45kg',
    unit: 'kg',
    status: 'noTarget',
    errorText: 'No target field',
    ruleName: 'Parcel weight',
  });

  expect(exportRows([event])).toEqual([
    {
      Time: '2027-01-01T09:00:00.000Z',
      Device: 'Ring scanner',
      Value: '18.45',
      Unit: 'kg',
      'Raw value': 'ST,GS,+ 18.45kg',
      Status: 'No target',
      Reason: 'No target field',
      Reads: '1',
      Rule: 'Parcel weight',
      Page: 'https://wms.example.test/receiving',
    },
  ]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '\r1', ' =1+1', '=1\n+1', '＝1+1'])(
  'marks %j as text in every column',
  (text) => {
    const [row] = exportRows([createScanEvent(text, { deviceName: text, ruleName: text })]);

    expect([row.Value, row['Raw value'], row.Device, row.Rule]).toEqual(Array(4).fill(`'${text}`));
  },
);

test('keeps any value in one cell that is not a formula', () => {
  const character = fc.constantFrom(...'=+-@",;\' \t\r\n\x1dA0é箱');
  fc.assert(
    fc.property(fc.string({ unit: character }), (value) => {
      const rows = exportRows([createScanEvent(value)]);

      expect(rows).toHaveLength(1);
      expect([value, `'${value}`]).toContain(rows[0].Value);
      expect(rows[0].Value.trim()).not.toMatch(/^[=+\-@]/);
    }),
    { seed: 1 },
  );
});

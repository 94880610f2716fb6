import { act, screen } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../dev/demoConfiguration';
import { createTestScanResult } from '../../../test/support/core/createTestScanResult';
import { openTestConnection } from '../../../test/support/storage/openTestConnection';
import { createTestServices, renderApp } from '../../../test/support/screens/renderApp';
import { MIN_UPDATE_INTERVAL_MS } from '../../core/common/UpdateScheduler';
import { WRITE_DELAY_MS } from '../../core/scan-log/ScanLog';

const DAY_MS = 86_400_000;
const RESULTS = [
  createTestScanResult('18.45', {
    deviceName: 'Dock scale',
    rawValue: 'ST,GS,18.45kg',
    unit: 'kg',
    ruleName: 'Weight',
  }),
  createTestScanResult('ABC', { status: 'error', errorText: 'Value rejected by rule' }),
  createTestScanResult('BIN-42', { status: 'noTarget', errorText: 'No target field' }),
  createTestScanResult('E280', { status: 'duplicate', repeatCount: 12 }),
];

async function openLog(results = RESULTS, options = {}) {
  const app = await renderApp({
    ...options,
    tab: 'Settings',
    prepareRuntime: ({ scanLog }) =>
      results.forEach((result, index) =>
        scanLog.recordResult({ ...result, sequenceNumber: index + 1 }),
      ),
  });
  await app.pressControl(/^Scan log/);
  return app;
}

/** Returns each row's label without its time, which depends on the time zone. */
function listRows() {
  return screen
    .queryAllByRole('button', { name: /^(Posted|Duplicate|No target|Error), / })
    .map((row) => row.props.accessibilityLabel.replace(/, [^,]+$/, ''));
}

test('explains an empty log', async () => {
  await openLog([]);

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('lists the status, value, device and rule or reason of each scan, newest first', async () => {
  await openLog();

  expect(listRows()).toEqual([
    'Duplicate, E280, 12 repeats · Ring scanner',
    'No target, BIN-42, Ring scanner, No target field',
    'Error, ABC, Ring scanner, Value rejected by rule',
    'Posted, 18.45 kg, Dock scale · Weight',
  ]);
});

test('has a header for each day', async () => {
  const [result] = RESULTS;
  await openLog([{ ...result, timeMs: result.timeMs - DAY_MS }, result]);

  expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

test('adds a scan that arrives while the log is open', async () => {
  const app = await openLog([], { configuration: { devices: [DEMO_DEVICES.scanner] } });

  await act(() => app.simulator.sendBarcode('4006381333931'));
  await app.advanceByMs(MIN_UPDATE_INTERVAL_MS);

  expect(listRows()).toEqual([expect.stringContaining('No target, 4006381333931, Ring scanner')]);
});

test('catches up with the scans that arrived while another tab was open', async () => {
  const app = await openLog([]);
  await app.openTab('Browser');
  app.runtime.scanLog.recordResult(createTestScanResult('A1'));
  await app.advanceByMs(MIN_UPDATE_INTERVAL_MS);

  await app.openTab('Settings');

  expect(listRows()).toEqual(['Posted, A1, Ring scanner · Focused field']);
});

test('renders only the rows near the viewport of a full log', async () => {
  await openLog(
    Array.from({ length: 500 }, (_, index) => createTestScanResult(`${index}`.padStart(200, 'E'))),
  );

  expect(screen.getByRole('radio', { name: 'All 500' })).toBeOnTheScreen();
  expect(listRows().length).toBeLessThan(50);
});

describe('search and filter', () => {
  test('shows errors and missing targets under Failed', async () => {
    const { pressControl } = await openLog();

    await pressControl('Failed 2', 'radio');

    expect(listRows()).toEqual([expect.stringContaining('BIN-42'), expect.stringContaining('ABC')]);
  });

  test('narrows the rows and the counts to the search', async () => {
    const { user } = await openLog();

    await user.paste(screen.getByLabelText('Search scans'), 'dock');

    expect(listRows()).toEqual([expect.stringContaining('18.45 kg')]);
    expect(screen.getByRole('radio', { name: 'Failed 0' })).toBeOnTheScreen();
  });

  test('offers all scans when nothing matches', async () => {
    const { user, pressControl } = await openLog();
    await pressControl('Posted 1', 'radio');
    await user.paste(screen.getByLabelText('Search scans'), 'BIN');

    await pressControl('Show all scans');

    expect(listRows()).toHaveLength(RESULTS.length);
  });
});

test('shows the raw value and the page in the detail', async () => {
  const { pressControl } = await openLog();

  await pressControl(/^Posted, 18.45/);

  expect(screen.getByText('ST,GS,18.45kg')).toBeOnTheScreen();
  expect(screen.getByText('https://wms.example.test/receiving')).toBeOnTheScreen();
});

describe('export', () => {
  test('shares the whole log as CSV, whatever the filter', async () => {
    const { pressControl, services } = await openLog();
    await pressControl('Posted 1', 'radio');

    await pressControl('Export as CSV');

    const [file] = services.sharing.sharedFiles;
    expect(file.mimeType).toBe('text/csv');
    expect(file.text.split('\r\n')).toHaveLength(RESULTS.length + 1);
  });

  test('reports a failure', async () => {
    const { pressControl, services, answerDialog } = await openLog();
    services.sharing.shareFile = () => Promise.reject(new Error('No space left on device'));

    await pressControl('Export as CSV');

    expect(await answerDialog('OK')).toMatchObject({ title: 'Couldn’t export the log' });
  });
});

test.each([
  ['Clear log', 0],
  ['Cancel', RESULTS.length],
])('answering %s to Clear leaves %i rows', async (answer, expectedRowCount) => {
  const { pressControl, answerDialog } = await openLog();

  await pressControl('Clear log');
  await answerDialog(answer);

  expect(listRows()).toHaveLength(expectedRowCount);
});

test.each([
  ['an empty log', []],
  ['a log with scans', RESULTS],
])('turns %s back on', async (_, results) => {
  const { pressControl, runtime } = await openLog(results);
  await act(() => runtime.configuration.updateProfile({ logEnabled: false }));

  await pressControl('Turn on');

  expect(runtime.configuration.store.getState().profile.logEnabled).toBe(true);
});

test('warns in a notice and a banner when the database fails', async () => {
  const connection = await openTestConnection();
  const services = { ...createTestServices(), openSqlConnection: async () => connection };
  const { advanceByMs } = await openLog(RESULTS, { services });

  await connection.executeQuery('PRAGMA query_only = ON', []);
  await advanceByMs(WRITE_DELAY_MS);

  expect(screen.getAllByText('The scan log isn’t being saved')).toHaveLength(2);
});

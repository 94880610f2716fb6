import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DEMO_DEVICES } from '../../../dev/demoConfiguration';
import { createTestScanResult } from '../../../test/support/core/createTestScanResult';
import { renderApp } from '../../../test/support/screens/renderApp';
import { MIN_UPDATE_INTERVAL_MS } from '../../core/common/UpdateScheduler';

const REJECTED = { status: 'error', errorText: 'Value rejected by rule' };
const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announceSpy.mockClear());

async function openApp(options = {}) {
  const app = await renderApp(options);
  async function reportScan(value, overrides = {}) {
    app.runtime.feedback.reportResult(createTestScanResult(value, overrides));
    await app.advanceByMs(MIN_UPDATE_INTERVAL_MS);
  }
  return { ...app, reportScan };
}

const getOverlay = () => screen.getByTestId('scan-feedback');

test.each([
  [{ fieldLabel: 'SKU' }, 'Posted to SKU · Ring scanner'],
  [{ fieldLabel: null }, 'Posted · Ring scanner'],
  [{ status: 'duplicate' }, 'Duplicate, not posted'],
  [{ status: 'noTarget', errorText: 'No target field' }, 'No target field'],
  [REJECTED, 'Value rejected by rule'],
])('describes a result with %j as "%s"', async (overrides, expectedText) => {
  const { reportScan } = await openApp();

  await reportScan('A1', overrides);

  expect(within(getOverlay()).getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ parsedValue: '12 3/8', unit: 'in' }, '12 3/8 in'],
  [{ ...REJECTED, parsedValue: '', rawValue: 'ERR 255' }, 'ERR 255'],
  [{ ...REJECTED, parsedValue: '', rawValue: '' }, 'No value'],
])('shows the value of %j as "%s"', async (overrides, expectedText) => {
  const { reportScan } = await openApp();

  await reportScan('A1', overrides);

  expect(within(getOverlay()).getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['No target field', 'No target field', 'Open the form, tap its field and scan again.'],
  ['Scale is busy. Weigh again.', 'Scale is busy', 'Weigh again.'],
])('shows the error "%s" as a cause and a next step', async (errorText, cause, nextStep) => {
  const { reportScan } = await openApp();

  await reportScan('A1', { status: 'error', errorText });

  expect(within(getOverlay()).getByText(cause)).toBeOnTheScreen();
  expect(within(getOverlay()).getByText(nextStep)).toBeOnTheScreen();
});

test('counts failures in quick succession', async () => {
  const { reportScan } = await openApp();

  await reportScan('A1', REJECTED);
  await reportScan('A2', REJECTED);

  expect(screen.getByText('2 scans failed · Ring scanner')).toBeOnTheScreen();
});

test('takes no touches from the page', async () => {
  await openApp();

  expect(getOverlay()).toHaveStyle({ pointerEvents: 'none' });
});

test('shows waiting scans only once they have waited noticeably', async () => {
  const { runtime, advanceByMs } = await openApp();

  await act(() => runtime.scanning.store.setState({ waitingCount: 3 }));
  expect(screen.queryByText('3 scans waiting')).toBeNull();
  await advanceByMs(1000);
  expect(screen.getByText('3 scans waiting')).toBeOnTheScreen();
});

describe('screen reader', () => {
  test('announces the result and the value', async () => {
    const { reportScan } = await openApp();

    await reportScan('A1', { fieldLabel: 'SKU' });

    expect(announceSpy.mock.calls).toEqual([['Posted to SKU · Ring scanner\nA1']]);
  });

  test('skips the successes of a burst but not its failure', async () => {
    const { reportScan } = await openApp();

    await reportScan('A1');
    await reportScan('A2');
    await reportScan('A3', REJECTED);

    expect(announceSpy.mock.calls.flat()).toEqual([
      'Posted · Ring scanner\nA1',
      'Scan failed. Value rejected by rule\nA3',
    ]);
  });
});

describe('on another tab', () => {
  test('shows a notice for a scan from a reader', async () => {
    const app = await openApp({ tab: 'Rules', configuration: { devices: [DEMO_DEVICES.scanner] } });

    await act(() => app.simulator.sendBarcode('4006381333931'));
    await app.advanceByMs(MIN_UPDATE_INTERVAL_MS);

    expect(screen.getByText(/^Scan failed/)).toBeOnTheScreen();
  });

  test('ends a burst of failures with their total', async () => {
    const { reportScan, advanceByMs } = await openApp({ tab: 'Rules' });

    for (const value of ['A1', 'A2', 'A3']) await reportScan(value, REJECTED);
    await advanceByMs(1000);

    expect(screen.getByText(/^3 scans failed/)).toBeOnTheScreen();
  });

  test('dismisses the notice on a tap', async () => {
    const { user, reportScan } = await openApp({ tab: 'Rules' });
    await reportScan('A1', REJECTED);

    await user.press(screen.getByRole('button', { name: /^Dismiss: Scan failed/ }));

    expect(screen.queryByText(/^Scan failed/)).toBeNull();
  });

  test('repeats the notice over an open sheet', async () => {
    const { user, reportScan } = await openApp({ tab: 'Devices' });
    await user.press(screen.getAllByRole('button', { name: 'Add device' })[0]);

    await reportScan('A1', REJECTED);

    // The third is the Browser's own, on the hidden tab.
    expect(screen.getAllByText(/^Scan failed/, { includeHiddenElements: true })).toHaveLength(3);
  });
});

import { createPipelineFixture } from '../../../test/support/core/createPipelineFixture';
import { MAX_WAITING_SCAN_COUNT } from './DeliveryQueue';

test('keeps one scan in flight', async () => {
  const { openDocument, sendLines } = await createPipelineFixture();
  const page = await openDocument(() => null);

  await sendLines('A', 'B');

  expect(page.listValues()).toEqual(['A']);
});

test('publishes the number of scans that are not finished', async () => {
  const { runtime, clock, openDocument, sendLines } = await createPipelineFixture();
  await openDocument(() => null);

  await sendLines('A', 'B', 'C');
  clock.advanceByMs(200);

  expect(runtime.scanning.store.getState().waitingCount).toBe(3);
});

test('reports an overflow at once', async () => {
  const { openDocument, sendLines, listEvents } = await createPipelineFixture();
  await openDocument(() => null);
  const values = Array.from({ length: MAX_WAITING_SCAN_COUNT + 2 }, (_, index) => `${index}`);

  await sendLines(...values);

  expect(await listEvents()).toMatchObject([{ status: 'error', parsedValue: values.at(-1) }]);
});

test('gives up 3 s after the delivery’s own waits', async () => {
  const rules = [{ selector: '#sku', afterAction: 'enter', actionDelayMs: 2000 }];
  const { clock, openDocument, sendLines, listEvents } = await createPipelineFixture({ rules });
  await openDocument(() => null);
  await sendLines('A');

  await clock.advanceByMsAsync(1000 + 2000 + 2999);
  expect(await listEvents()).toEqual([]);
  await clock.advanceByMsAsync(1);

  expect(await listEvents()).toMatchObject([{ errorText: 'Delivery not confirmed' }]);
});

test('awaits a missing target once for a run of queued scans', async () => {
  const { clock, openDocument, sendLines } = await createPipelineFixture();
  const page = await openDocument(() => ({ outcome: 'noField' }));

  await sendLines('A', 'B');
  clock.advanceByMs(1);
  await sendLines('C');

  expect(page.deliveries.map(({ targetTimeoutMs }) => targetTimeoutMs)).toEqual([1000, 0, 1000]);
});

test('goes on when the idle message of a busy page is lost', async () => {
  const { clock, openDocument, sendLines, listStatuses } = await createPipelineFixture();
  await openDocument(() => ({ isBusy: true }));

  await sendLines('A', 'B');
  await clock.advanceByMsAsync(1000);

  expect(await listStatuses()).toEqual(['posted', 'posted']);
});

test('waits 10 s for a new document, once for all the queued scans', async () => {
  const { runtime, clock, openDocument, sendLines, listStatuses } = await createPipelineFixture();
  const page = await openDocument();
  page.send({ type: 'navigating', isUnloaded: false });
  runtime.browser.handleLoadProgress(0.1);
  await sendLines('A', 'B');

  await clock.advanceByMsAsync(9999);
  expect(await listStatuses()).toEqual([]);
  await clock.advanceByMsAsync(1);

  expect(await listStatuses()).toEqual(['noTarget', 'noTarget']);
});

test('gives up on a page that defers for ever', async () => {
  const { clock, openDocument, sendLines, listStatuses } = await createPipelineFixture();
  await openDocument(() => ({ outcome: 'deferred', isBusy: true }));

  await sendLines('A');
  await clock.advanceByMsAsync(10_000);

  expect(await listStatuses()).toEqual(['noTarget']);
});

test('logs a scan as noTarget before any page has loaded', async () => {
  const { sendLines, listStatuses } = await createPipelineFixture();

  await sendLines('A');

  expect(await listStatuses()).toEqual(['noTarget']);
});

test('delivers nothing while the Browser is not showing', async () => {
  const { runtime, openDocument, sendLines, listStatuses } = await createPipelineFixture();
  const page = await openDocument();
  runtime.browser.setShowing(false);

  await sendLines('A');

  expect(page.listValues()).toEqual([]);
  expect(await listStatuses()).toEqual(['noTarget']);
});

test('reports one error for a keyboard scan that two documents each heard in part', async () => {
  const { openDocument, listStatuses } = await createPipelineFixture();
  (await openDocument()).send({ type: 'keyBurst', isArriving: true });

  (await openDocument()).send({
    type: 'keyboardScan',
    text: '3931',
    medianIntervalMs: 5,
    isIncomplete: true,
  });

  expect(await listStatuses()).toEqual(['error']);
});

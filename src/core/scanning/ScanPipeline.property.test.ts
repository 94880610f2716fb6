import * as fc from 'fast-check';
import { PAGE_URL } from '../../../test/support/core/connectScriptedPage';
import { createPipelineFixture } from '../../../test/support/core/createPipelineFixture';

const OTHER_URL = 'https://other.test/receiving';
const DRAIN_TIME_MS = 600_000;

const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant({ kind: 'scan' }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('wait'), durationMs: fc.nat(6000) }) },
  fc.constant({ kind: 'startNavigation' }),
  fc.record({ kind: fc.constant('commit'), url: fc.constantFrom(PAGE_URL, PAGE_URL, OTHER_URL) }),
  fc.constant({ kind: 'losePage' }),
);
const behaviorArbitrary = fc.constantFrom(
  'post',
  'postAndStayBusy',
  'loseReply',
  'loseCommand',
  'defer',
  'missTarget',
);

/** Plays `steps` against documents that treat successive deliveries as `behaviors` says. */
async function runSteps(steps, behaviors) {
  const { runtime, clock, openDocument, sendLines, listEvents } = await createPipelineFixture();
  const scans = [];
  const writes = [];
  let page;
  let pageUrl;

  async function commitDocument(url) {
    pageUrl = url;
    page = await openDocument(({ deliveryId, fields }) => {
      const behavior = behaviors[deliveryId % behaviors.length];
      if (behavior === 'loseCommand') return null;
      if (behavior === 'defer') return { outcome: 'deferred', isBusy: true };
      if (behavior === 'missTarget') return { outcome: 'noField' };
      writes.push({ value: fields[0].text, url });
      return behavior === 'loseReply' ? null : { isBusy: behavior === 'postAndStayBusy' };
    }, url);
    runtime.bridge.setLoading(false);
  }

  await commitDocument(PAGE_URL);
  for (const step of steps) {
    if (step.kind === 'wait') await clock.advanceByMsAsync(step.durationMs);
    if (step.kind === 'commit') await commitDocument(step.url);
    if (step.kind === 'losePage') runtime.bridge.handlePageLost();
    if (step.kind === 'startNavigation') {
      page.send({ type: 'navigating', isUnloaded: false });
      runtime.bridge.setLoading(true);
    }
    if (step.kind === 'scan') {
      scans.push({ value: `SKU-${scans.length}`, url: pageUrl });
      await sendLines(scans.at(-1).value);
    }
  }
  await clock.advanceByMsAsync(DRAIN_TIME_MS);
  const events = await listEvents();
  await runtime.close();
  return { scans, writes, events };
}

function assertForAllRuns(assertRun) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(
    stepsArbitrary,
    fc.array(behaviorArbitrary, { minLength: 1 }),
    async (steps, behaviors) => assertRun(await runSteps(steps, behaviors)),
  );
  return fc.assert(property, { seed: 20270111, numRuns: 60 });
}

test('the page receives each scan at most once, in order, and only at the origin of the scan', () =>
  assertForAllRuns(({ scans, writes }) => {
    const writtenValues = new Set(writes.map(({ value }) => value));
    expect(writes).toEqual(scans.filter(({ value }) => writtenValues.has(value)));
  }));

test('every scan ends in exactly one logged outcome', () =>
  assertForAllRuns(({ scans, events }) => {
    expect(events.map(({ parsedValue }) => parsedValue)).toEqual(scans.map(({ value }) => value));
  }));

test('a scan is logged as posted if and only if it was written, unless it is not confirmed', () =>
  assertForAllRuns(({ writes, events }) => {
    for (const { status, parsedValue, errorText } of events) {
      if (errorText === 'Delivery not confirmed') continue;
      expect(writes.some(({ value }) => value === parsedValue)).toBe(status === 'posted');
    }
  }));

import { createPipelineFixture } from '../../../test/support/core/createPipelineFixture';

async function openFixture(profile: object, options: object = {}) {
  const fixture = await createPipelineFixture({ profile, ...options });
  return { ...fixture, page: await fixture.openDocument() };
}

test('posts a repeated value while the filter is off', async () => {
  const { sendLines, listStatuses } = await openFixture({ dedupMode: 'off' });

  await sendLines('A', 'A');

  expect(await listStatuses()).toEqual(['posted', 'posted']);
});

test('measures the window from the last posted scan, not from the last duplicate', async () => {
  const { clock, sendLines, listStatuses } = await openFixture({
    dedupMode: 'window',
    dedupSeconds: 5,
  });

  for (const delayMs of [0, 3000, 3000]) {
    clock.advanceByMs(delayMs);
    await sendLines('A');
  }

  expect(await listStatuses()).toEqual(['posted', 'duplicate', 'posted']);
});

test('keeps the window when the wall clock changes', async () => {
  const { clock, sendLines, page } = await openFixture({ dedupMode: 'window' });
  await sendLines('A');

  clock.shiftWallTimeByMs(3_600_000);
  await sendLines('A');

  expect(page.listValues()).toEqual(['A']);
});

test('counts a scan that is still queued', async () => {
  const { sendLines, listEvents } = await openFixture({ dedupMode: 'session' });

  await sendLines(...Array(101).fill('A'));

  expect(await listEvents()).toMatchObject([
    { status: 'posted' },
    { status: 'duplicate', repeatCount: 100 },
  ]);
});

test('does not count a scan that failed', async () => {
  const { openDocument, sendLines, listStatuses } = await createPipelineFixture({
    profile: { dedupMode: 'session' },
  });
  await openDocument(({ deliveryId }) => ({ outcome: deliveryId === 1 ? 'noField' : 'done' }));

  await sendLines('A');
  await sendLines('A');

  expect(await listStatuses()).toEqual(['noTarget', 'posted']);
});

test('does not count the same value from another device', async () => {
  const { runtime, clock, sendLines, page } = await openFixture({ dedupMode: 'session' });
  await sendLines('AB');

  runtime.devices.handleKeyboardScan({ text: 'AB', medianIntervalMs: 5, isIncomplete: false });
  await clock.advanceByMsAsync(0);

  expect(page.listValues()).toEqual(['AB', 'AB']);
});

test('posts a value again after the memory is cleared', async () => {
  const { runtime, sendLines, page } = await openFixture({ dedupMode: 'session' });
  await sendLines('A');

  runtime.scanning.clearDuplicateMemory();
  await sendLines('A');

  expect(page.listValues()).toEqual(['A', 'A']);
});

test('masks every event of a device with maskValues, and posts the real value', async () => {
  const { sendLines, listEvents, page } = await openFixture(
    { dedupMode: 'session' },
    { device: { maskValues: true } },
  );

  await sendLines('88412209', '88412209');

  expect(page.listValues()).toEqual(['88412209']);
  expect(JSON.stringify(await listEvents())).not.toContain('88412209');
});

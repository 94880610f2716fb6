import * as fc from 'fast-check';
import { PAGE_URL } from '../../../test/support/core/connectScriptedPage';
import { createPipelineFixture } from '../../../test/support/core/createPipelineFixture';
import { MAX_MESSAGE_LENGTH } from './PageBridge';
import { createCommandScript, HELLO_MESSAGE } from './wireFormat';

const SCAN = { type: 'keyboardScan', text: 'A1', medianIntervalMs: 5, isIncomplete: false };

async function openBridge() {
  const fixture = await createPipelineFixture();
  const page = await fixture.openDocument();
  const { bridge } = fixture.runtime;
  const scans = [];
  bridge.subscribe('keyboardScan', (scan) => scans.push(scan));
  const sendMessage = (message, { token = bridge.document.token, senderUrl = PAGE_URL } = {}) =>
    bridge.handleMessage(`${token} ${JSON.stringify(message)}`, senderUrl);
  return { ...fixture, bridge, page, scans, sendMessage };
}

test.each([
  ['iOS, by its full URL', `${PAGE_URL}?step=2`],
  ['Android, by its origin', 'https://wms.example.test'],
])('accepts the sender as named on %s', async (_platform, senderUrl) => {
  const { scans, sendMessage } = await openBridge();

  sendMessage(SCAN, { senderUrl });

  expect(scans).toEqual([SCAN]);
});

test.each([
  ['an unknown token', SCAN, { token: 'guess' }],
  ['another origin', SCAN, { senderUrl: 'https://other.test/' }],
  ['a field of the wrong type', { ...SCAN, text: 5 }, {}],
  ['too many characters', { ...SCAN, text: 'x'.repeat(MAX_MESSAGE_LENGTH) }, {}],
])('drops a message with %s', async (_description, message, options) => {
  const { scans, sendMessage } = await openBridge();

  sendMessage(message, options);

  expect(scans).toEqual([]);
});

test('drops a message from the previous document', async () => {
  const { page, openDocument, scans } = await openBridge();
  await openDocument();

  page.send(SCAN);

  expect(scans).toEqual([]);
});

test('does not let a message name its device', async () => {
  const { scans, sendMessage } = await openBridge();

  sendMessage({ ...SCAN, deviceId: 'reader' });

  expect(scans).toEqual([SCAN]);
});

test('keeps its document whatever text follows a valid token', async () => {
  const { bridge } = await openBridge();
  const pageDocument = bridge.document;

  const property = fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
    bridge.handleMessage(`${pageDocument.token} ${text}`, PAGE_URL);
    expect(bridge.document).toBe(pageDocument);
  });

  fc.assert(property, { seed: 20270111 });
});

test('answers a flood of hello messages with a few offers', async () => {
  const { bridge, clock } = await openBridge();
  const injectScript = jest.fn();
  bridge.attach(injectScript);

  for (let index = 0; index < 10_000; index += 1) bridge.handleMessage(HELLO_MESSAGE, PAGE_URL);
  clock.advanceByMs(1000);

  expect(injectScript).toHaveBeenCalledTimes(2);
});

test('resumes a document whose navigation brought no successor', async () => {
  const { bridge, clock, page } = await openBridge();
  page.send({ type: 'navigating', isUnloaded: false });

  clock.advanceByMs(1000);

  expect(bridge.isNavigating).toBe(false);
  expect(page.commands).toContainEqual({ type: 'resume' });
});

test('forgets an unloaded document whose successor runs no page script', async () => {
  const { bridge, clock, page } = await openBridge();
  page.send({ type: 'navigating', isUnloaded: true });

  clock.advanceByMs(1000);

  expect(bridge.document).toBeNull();
});

test('delivers again to a document that is uncovered after a failed load', async () => {
  const { bridge, sendLines, listStatuses } = await openBridge();
  bridge.handlePageLost();

  bridge.restoreLostPage();
  await sendLines('A');

  expect(await listStatuses()).toEqual(['posted']);
});

describe('a command script', () => {
  function runScript(script, origin) {
    const received = [];
    new Function('window', 'location', script)(
      { __scanBrowser: (json) => received.push(JSON.parse(json).command) },
      { origin },
    );
    return received;
  }

  test('carries any text as data', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (url) => {
      const command = { type: 'allowFormSubmission', url };
      expect(
        runScript(createCommandScript(command, 'token', 'https://a.test'), 'https://a.test'),
      ).toEqual([command]);
    });

    fc.assert(property, { seed: 20270111 });
  });

  test('hands nothing to a document of another origin', () => {
    const script = createCommandScript({ type: 'resume' }, 'token', 'https://a.test');

    expect(runScript(script, 'https://b.test')).toEqual([]);
  });
});

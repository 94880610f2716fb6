import { useBrowser } from '../support/browser/useBrowser';

const { openScanPage } = useBrowser();

const SECRET = '88412209';
const passwordField = '<input id="badge" type="password" autofocus>';

test.each([
  ['a posted value', { rules: [{ selector: '#badge' }] }, ['posted']],
  ['a value for the focused field', {}, ['posted']],
  [
    'a value that the rule rejects',
    { rules: [{ selector: '#badge', valueRegex: '^X' }] },
    ['error'],
  ],
  [
    'a value that is too long',
    { html: passwordField.replace('>', ' maxlength="4">'), rules: [{ selector: '#badge' }] },
    ['error'],
  ],
])(
  'keeps %s for a password field, and its duplicate, out of the log',
  async (_description, options, statuses) => {
    const { click, sendLines, expectLog, listEvents } = await openScanPage({
      html: passwordField,
      profile: { dedupMode: 'session' },
      ...options,
    });
    await click('#badge');

    sendLines(SECRET, SECRET);

    await expectLog('status', [...statuses, 'duplicate']);
    expect(JSON.stringify(await listEvents())).not.toContain(SECRET);
  },
);

test('masks a value for a password field when the reply is lost', async () => {
  const { sendLines, expectLog, listEvents } = await openScanPage({
    html: passwordField,
    faults: { shouldDropMessage: (data) => data.includes('deliveryResult') },
    rules: [{ selector: '#badge' }],
  });

  sendLines(SECRET);

  await expectLog('errorText', ['Delivery not confirmed']);
  expect(JSON.stringify(await listEvents())).not.toContain(SECRET);
});

test('masks an unreadable badge that follows one for a password field', async () => {
  const { sendLines, expectLog, listEvents } = await openScanPage({
    html: passwordField,
    device: { parser: 'hexUid' },
    rules: [{ selector: '#badge' }],
  });
  sendLines('04A1B2C3');
  await expectLog('status', ['posted']);

  sendLines(`${SECRET}?`);

  await expectLog('status', ['posted', 'error']);
  expect(JSON.stringify(await listEvents())).not.toContain(SECRET);
});

test('masks a value that the page’s validation message quotes', async () => {
  const { sendLines, expectLog, listEvents } = await openScanPage({
    html: '<form><input id="badge" type="email"></form>',
    device: { maskValues: true },
    rules: [{ selector: '#badge', afterAction: 'submit' }],
  });

  sendLines(SECRET);

  await expectLog('status', ['error']);
  expect(JSON.stringify(await listEvents())).not.toContain(SECRET);
});

import { useBrowser } from '../support/browser';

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

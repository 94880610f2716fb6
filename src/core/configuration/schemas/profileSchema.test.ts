import { listSchemaErrors } from '../../../../test/support/configuration/listSchemaErrors';
import { profileSchema } from './profileSchema';

const listErrors = (input) => listSchemaErrors(profileSchema, input);

test('gives an empty profile its defaults', () => {
  expect(profileSchema.parse({})).toEqual({
    startUrl: '',
    allowedHosts: [],
    kioskEnabled: false,
    idleResetSeconds: null,
    dedupMode: 'off',
    dedupSeconds: 5,
    soundOn: true,
    autoplayMedia: false,
    logEnabled: true,
  });
});

test.each([
  [' WMS.Example.test/Receiving ', 'https://wms.example.test/Receiving'],
  ['10.0.4.21:8080', 'http://10.0.4.21:8080/'],
  ['  ', ''],
])('stores the start page %j as %j', (startUrl, expectedUrl) => {
  expect(profileSchema.parse({ startUrl }).startUrl).toBe(expectedUrl);
});

test.each(['two words', 'javascript:alert(1)', 'file:///etc/hosts', `a.test/${'a'.repeat(2000)}`])(
  'refuses the start page %.30s',
  (startUrl) => {
    expect(listErrors({ startUrl })).toEqual([expect.stringMatching(/^startUrl: .*web address/)]);
  },
);

test('reduces allowed hosts to distinct lower-case host names', () => {
  const allowedHosts = ['SSO.Example.test', 'https://sso.example.test/login', '*.example.test'];

  expect(profileSchema.parse({ allowedHosts }).allowedHosts).toEqual([
    'sso.example.test',
    '*.example.test',
  ]);
});

test('names the allowed host that is not a host', () => {
  expect(listErrors({ allowedHosts: ['example.test', '*'] })).toEqual([
    expect.stringMatching(/^allowedHosts.1: .*Enter a host/),
  ]);
});

test('accepts seconds as typed text', () => {
  expect(profileSchema.parse({ dedupSeconds: ' 30 ' }).dedupSeconds).toBe(30);
});

test.each([0, 601, 1.5, '', 'five'])('refuses a duplicate window of %j', (dedupSeconds) => {
  expect(listErrors({ dedupSeconds })).toEqual([
    'dedupSeconds: Enter a whole number from 1 to 600 seconds.',
  ]);
});

test.each([29, 3601])('refuses an idle reset of %j', (idleResetSeconds) => {
  expect(listErrors({ idleResetSeconds })).toEqual([
    'idleResetSeconds: Enter a whole number from 30 to 3600 seconds.',
  ]);
});

test('refuses kiosk mode without a start page', () => {
  expect(listErrors({ kioskEnabled: true })).toEqual([
    expect.stringMatching(/^startUrl: .*Kiosk mode needs a start page/),
  ]);
});

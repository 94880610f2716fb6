import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/screens/renderApp';

const getAllowedHosts = (app) => app.runtime.configuration.store.getState().profile.allowedHosts;

async function renderAllowedHosts({ allowedHosts = [], blockedHosts = [] } = {}) {
  const app = await renderApp({
    tab: 'Settings',
    configuration: { profile: { startUrl: 'https://wms.example.test/receiving', allowedHosts } },
    prepareRuntime: ({ kiosk }) => blockedHosts.forEach((host) => kiosk.recordBlockedHost(host)),
  });
  await app.pressControl(/^Allowed hosts/);
  return app;
}

async function addHost(app, text) {
  await app.user.paste(screen.getByLabelText('Add a host'), text);
  await app.pressControl('Add');
}

test("lists the start page's host, which cannot be removed", async () => {
  await renderAllowedHosts();

  expect(screen.getByText('wms.example.test')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('reduces a pasted URL to its host and clears the field', async () => {
  const app = await renderAllowedHosts();

  await addHost(app, ' https://Login.Example.test:8443/sso?next=1 ');

  expect(getAllowedHosts(app)).toEqual(['login.example.test']);
  expect(screen.getByLabelText('Add a host')).toHaveDisplayValue('');
});

test('explains an invalid host and keeps the text', async () => {
  const app = await renderAllowedHosts();

  await addHost(app, 'our intranet');

  expect(screen.getByText(/^Enter a host/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a host')).toHaveDisplayValue('our intranet');
});

test('asks before leaving with a host that was not added', async () => {
  const app = await renderAllowedHosts();
  await app.user.paste(screen.getByLabelText('Add a host'), 'login.example.test');

  await app.pressControl('Back');
  await app.answerDialog('Keep editing');

  expect(screen.getByLabelText('Add a host')).toHaveDisplayValue('login.example.test');
});

test('removes a host', async () => {
  const app = await renderAllowedHosts({ allowedHosts: ['a.test', 'b.test'] });

  await app.pressControl('Remove a.test');

  expect(getAllowedHosts(app)).toEqual(['b.test']);
});

test('moves a blocked host to the allowed hosts', async () => {
  const app = await renderAllowedHosts({ blockedHosts: ['login.example.test'] });

  await app.pressControl('Allow login.example.test');

  expect(getAllowedHosts(app)).toEqual(['login.example.test']);
  expect(screen.getByText('Nothing blocked')).toBeOnTheScreen();
});

test('omits a blocked host that a wildcard now covers', async () => {
  await renderAllowedHosts({ allowedHosts: ['*.sso.test'], blockedHosts: ['eu.sso.test'] });

  expect(screen.queryByText('eu.sso.test')).toBeNull();
});

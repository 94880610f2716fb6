import { renderApp } from './renderApp';

/** Renders the app on the detail of `device`, its only saved one, once that has connected. */
export async function renderDeviceDetail(
  device: Record<string, unknown>,
  { configuration, ...options }: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    ...options,
    tab: 'Devices',
    configuration: { ...configuration, devices: [device] },
  });
  async function pressControl(name: string | RegExp, role = 'button') {
    await app.pressControl(name, role);
    await app.advanceByMs(1000);
  }
  await pressControl(new RegExp(`^${device.name}`));
  const getDevice = () => app.runtime.configuration.store.getState().devices[0];
  return { ...app, pressControl, getDevice };
}

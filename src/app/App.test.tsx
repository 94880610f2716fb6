import { act, render, screen, userEvent } from '@testing-library/react-native';
import { FakePageView } from '../../test/support/screens/FakePageView';
import { createTestServices, renderApp } from '../../test/support/screens/renderApp';
import { App } from './App';

const PIN = '2468';
const START_URL = 'https://wms.example.test/receiving';
const WITH_PAGE = { configuration: { profile: { startUrl: START_URL } } };
const LOCKED = {
  pin: PIN,
  configuration: { profile: { startUrl: START_URL, kioskEnabled: true } },
};

describe('tabs', () => {
  test('starts on the Browser, the first of four tabs', async () => {
    await renderApp();

    const tabNames = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(tabNames).toEqual(['Browser', 'Devices', 'Rules', 'Settings']);
    expect(screen.getByRole('tab', { name: 'Browser' })).toBeSelected();
  });

  test('hides the tab bar in the rule editor on a phone only', async () => {
    const app = await renderApp({ tab: 'Rules' });

    await app.user.press(screen.getAllByRole('button', { name: 'New rule' })[0]);
    expect(screen.queryByRole('tab')).toBeNull();
    await app.resizeWindow('tablet');
    expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
  });

  test('suspends delivery only while another tab is showing', async () => {
    const app = await renderApp(WITH_PAGE);
    const setSuspended = jest.spyOn(app.runtime.bridge, 'setSuspended');

    await app.openTab('Rules');
    expect(setSuspended).toHaveBeenLastCalledWith(true);
    await app.openTab('Browser');
    expect(setSuspended).toHaveBeenLastCalledWith(false);
  });
});

describe('kiosk mode', () => {
  test('a locked launch shows the page and no tabs', async () => {
    await renderApp(LOCKED);

    expect(screen.getByTestId('page-view')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('locking from Settings shows the page and resumes delivery', async () => {
    const app = await renderApp({ ...WITH_PAGE, pin: PIN, tab: 'Settings' });
    const setSuspended = jest.spyOn(app.runtime.bridge, 'setSuspended');

    await act(() => app.runtime.kiosk.enableKiosk());

    expect(screen.getByTestId('page-view')).toBeOnTheScreen();
    expect(screen.queryByText('Settings', { includeHiddenElements: true })).toBeNull();
    expect(setSuspended).toHaveBeenLastCalledWith(false);
  });

  test('the correct PIN brings the tabs back on the Browser', async () => {
    const app = await renderApp(LOCKED);

    await act(() => app.runtime.kiosk.pauseKiosk(PIN));

    expect(screen.getByRole('tab', { name: 'Browser' })).toBeSelected();
  });
});

describe('picking a field', () => {
  test('shows the page and no tabs', async () => {
    const app = await renderApp({ ...WITH_PAGE, tab: 'Rules' });

    await act(() => void app.runtime.inspector.pickField());

    expect(screen.getByTestId('page-view')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('returns to the previous tab afterwards', async () => {
    const app = await renderApp({ ...WITH_PAGE, tab: 'Rules' });
    await act(() => void app.runtime.inspector.pickField());

    await act(() => app.runtime.inspector.cancelPicking());

    expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
  });
});

describe('failures', () => {
  test('explains a storage failure, and starts after a retry', async () => {
    const services = createTestServices();
    const connection = await services.openSqlConnection();
    jest
      .spyOn(services, 'openSqlConnection')
      .mockRejectedValueOnce(new Error('disk is full'))
      .mockResolvedValueOnce(connection);
    await render(<App services={services} />);
    expect(await screen.findByText('disk is full')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('tab', { name: 'Browser' })).toBeOnTheScreen();
  });

  test('recovers from a rendering error without leaving kiosk mode', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let shouldThrow = true;
    function PageView(props) {
      if (shouldThrow) throw new Error('render failed');
      return <FakePageView {...props} />;
    }
    const app = await renderApp({ ...LOCKED, services: { ...createTestServices(), PageView } });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    shouldThrow = false;
    await app.user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByTestId('page-view')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    consoleError.mockRestore();
  });

  test('closes the runtime when the app unmounts', async () => {
    const app = await renderApp();
    const closeRuntime = jest.spyOn(app.runtime, 'close');

    await screen.unmount();

    expect(closeRuntime).toHaveBeenCalledTimes(1);
  });
});

import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FakeDialogs } from '../../../dev/fakes/FakeDialogs';
import { FakeFilePicker } from '../../../dev/fakes/FakeFilePicker';
import { FakeSharing } from '../../../dev/fakes/FakeSharing';
import { openScenario, type Scenario } from '../../../dev/Scenario';
import { Simulator } from '../../../dev/simulator/Simulator';
import { App } from '../../../src/app/App';
import type { Runtime } from '../../../src/core/createRuntime';
import type { TabParamList } from '../../../src/screens/common/routes';
import { createFakeCoreServices } from '../core/createFakeCoreServices';
import { FakeClock } from '../FakeClock';
import { FakePageView } from './FakePageView';
import { setWindowSize, type SizeName } from './setWindowSize';

type TestServices = ReturnType<typeof createTestServices>;

interface RenderAppOptions extends Scenario {
  size?: SizeName;
  /** The tab to open after the first frame. */
  tab?: keyof TabParamList;
  /** Services that the test has prepared, from `createTestServices`. */
  services?: TestServices;
  /** Runs after the scenario has loaded and before the first frame. */
  prepareRuntime?(runtime: Runtime): unknown;
}

export function createTestServices() {
  return {
    ...createFakeCoreServices(new FakeClock()),
    PageView: FakePageView,
    dialogs: new FakeDialogs(),
    sharing: new FakeSharing(),
    filePicker: new FakeFilePicker(),
    appVersion: '1.0.0',
  };
}

/** Renders the whole app over the real core, in-memory SQLite, fake readers and a fake clock. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { size = 'phone', tab, services = createTestServices(), prepareRuntime } = options;
  const { clock, dialogs } = services;
  const user = userEvent.setup();
  const advanceByMs = (durationMs: number) => act(() => clock.advanceByMsAsync(durationMs));
  const openTab = (name: keyof TabParamList) => user.press(screen.getByRole('tab', { name }));

  setWindowSize(size);
  const runtime = await openScenario(services, options);
  await prepareRuntime?.(runtime);
  await render(<App services={services} openRuntime={async () => runtime} />);
  await advanceByMs(0);
  if (tab) await openTab(tab);

  return {
    runtime,
    services,
    user,
    simulator: new Simulator(services.deviceServices.controls),
    advanceByMs,
    openTab,
    /** Presses the control `name` and lets the promises that it started settle. */
    async pressControl(name: string | RegExp, role = 'button') {
      await user.press(screen.getByRole(role, { name }));
      await advanceByMs(0);
    },
    resizeWindow: (sizeName: SizeName) => act(() => setWindowSize(sizeName)),
    /** Waits for a system dialog, presses its button `label`, and returns the dialog. */
    async answerDialog(label: string) {
      await waitFor(() => expect(dialogs.currentDialog).not.toBeNull());
      const dialog = dialogs.currentDialog;
      await act(() => dialogs.pressButton(label));
      await advanceByMs(0);
      return dialog;
    },
  };
}

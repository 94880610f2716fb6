import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { App } from '../src/app/App';
import type { Runtime } from '../src/core/createRuntime';
import { createDevServices } from './createDevServices';
import { createDemoConfiguration } from './demoConfiguration';
import type { DevSession } from './DevSession';
import { FakeDialogs } from './fakes/FakeDialogs';
import { DialogHost } from './preview/DialogHost';
import { openScenario, type Scenario } from './Scenario';
import { Simulator } from './simulator/Simulator';
import { SimulatorPanel } from './simulator/SimulatorPanel';

function createDemoScenario(): Scenario {
  const origin =
    Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
  return { configuration: createDemoConfiguration(`${origin}/demo/receiving.html`) };
}

export function DevApp(): ReactElement {
  const [launch, setLaunch] = useState(() => ({
    index: 0,
    scenario: globalThis.previewOptions?.scenario ?? createDemoScenario(),
  }));
  return (
    <DevLaunch
      key={launch.index}
      scenario={launch.scenario}
      onRelaunch={(scenario) => setLaunch({ index: launch.index + 1, scenario })}
    />
  );
}

function DevLaunch({
  scenario,
  onRelaunch,
}: {
  scenario: Scenario;
  onRelaunch(scenario: Scenario): void;
}): ReactElement {
  const [session, setSession] = useState<DevSession | null>(null);
  const [{ dialogs, services, openRuntime }] = useState(() => {
    const dialogs = new FakeDialogs();
    const services = createDevServices(dialogs);
    async function openRuntime(): Promise<Runtime> {
      if (globalThis.previewOptions?.shouldFailStorage) throw new Error('database or disk is full');
      const runtime = await openScenario(services, scenario);
      globalThis.devSession = {
        runtime,
        services,
        simulator: new Simulator(services.deviceServices.controls),
      };
      setSession(globalThis.devSession);
      return runtime;
    }
    return { dialogs, services, openRuntime };
  });

  // A phone keeps its database across launches, so the stored data is removed first.
  async function relaunchWith({ runtime }: DevSession, nextScenario: Scenario): Promise<void> {
    await runtime.scanLog.clear();
    await runtime.configuration.updateProfile({ kioskEnabled: false, startUrl: '' });
    onRelaunch(nextScenario);
  }

  return (
    <View style={styles.root}>
      <App services={services} openRuntime={openRuntime} />
      {session && !globalThis.previewOptions && (
        <SimulatorPanel
          simulator={session.simulator}
          onResetToFirstLaunch={() => relaunchWith(session, {})}
          onResetToDemo={() => relaunchWith(session, createDemoScenario())}
        />
      )}
      <DialogHost dialogs={dialogs} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createFakeDeviceServices } from '../../../dev/fakes/devices/createFakeDeviceServices';
import { FakeTransport } from '../../../dev/fakes/devices/FakeTransport';
import { systemClock } from '../../../src/core/common/Clock';
import { createRuntime, type CoreServices } from '../../../src/core/createRuntime';
import { importConfigurationFile } from '../configuration/importConfigurationFile';
import { createFakeCoreServices } from './createFakeCoreServices';

/** Starts the real core with `configurationFile` imported and every reader connected. */
export async function createTestRuntime(
  configurationFile: unknown,
  overrides: Partial<CoreServices> = {},
) {
  const { clock = systemClock } = overrides;
  const transport = new FakeTransport();
  const services = {
    ...createFakeCoreServices(clock),
    deviceServices: createFakeDeviceServices({ clock, transport }),
  };
  const runtime = await createRuntime({ ...services, ...overrides });
  const { configuration } = runtime;
  try {
    await importConfigurationFile(configuration, configurationFile);
  } catch (error) {
    await runtime.close();
    throw error;
  }

  const readers = configuration.store.getState().devices.filter(({ kind }) => kind !== 'keyboard');
  readers
    .filter(({ autoConnect }) => !autoConnect)
    .forEach(({ id }) => runtime.devices.connectDevice(id));
  await waitForNextTask();

  return {
    runtime,
    services,
    sendDeviceBytes(bytes: Uint8Array, readerIndex = 0) {
      transport.emitBytes(readers[readerIndex]!.id, bytes);
    },
    listScanEvents: () => runtime.scanLog.listStoredEvents(),
  };
}

export type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

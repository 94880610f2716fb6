import { parseConfigurationFile } from '../src/core/configuration/parseConfigurationFile';
import { createRuntime, type CoreServices, type Runtime } from '../src/core/createRuntime';

type JsonObject = Record<string, unknown>;

/** The stored state in which the dev entry, a screenshot or a screen test starts. */
export interface Scenario {
  /** A configuration file. Unlike in a real file, a device's `bleId` pairs it with a fake reader. */
  configuration?: {
    profile?: JsonObject;
    measurement?: JsonObject;
    devices?: (JsonObject & { bleId?: string })[];
    rules?: JsonObject[];
  };
  /** With `kioskEnabled` and a `startUrl` in the profile, the app starts locked. */
  pin?: string;
}

/** Creates the runtime and loads `scenario` through the real import. */
export async function openScenario(
  services: CoreServices,
  { configuration = {}, pin }: Scenario,
): Promise<Runtime> {
  const runtime = await createRuntime(services);
  if (pin !== undefined) await runtime.kiosk.pin.setPin(pin);
  const imported = parseConfigurationFile(JSON.stringify(configuration), {
    current: runtime.configuration.store.getState(),
    generateId: services.generateId,
  });
  const devices = imported.devices.map((device, index) => ({
    ...device,
    bleId: configuration.devices?.[index]?.bleId ?? null,
  }));
  await runtime.configuration.replaceConfiguration({ ...imported, devices });
  return runtime;
}

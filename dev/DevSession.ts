import type { Runtime } from '../src/core/createRuntime';
import type { DevServices } from './createDevServices';
import type { Scenario } from './Scenario';
import type { Simulator } from './simulator/Simulator';

/** One launch of the app in the dev entry. */
export interface DevSession {
  runtime: Runtime;
  services: DevServices;
  simulator: Simulator;
}

/** What a browser automation script can set before the preview starts. */
export interface PreviewOptions {
  scenario: Scenario;
  shouldFailStorage?: boolean;
}

declare global {
  /** Setting it also hides the simulator panel. */
  var previewOptions: PreviewOptions | undefined;
  var devSession: DevSession | undefined;
}

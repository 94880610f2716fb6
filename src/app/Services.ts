import type { CoreServices } from '../core/createRuntime';
import type { ScreenServices } from '../screens/common/AppContext';

/** Everything that an entry point hands to the app. */
export type Services = CoreServices & ScreenServices;

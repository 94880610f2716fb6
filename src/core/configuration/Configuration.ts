import type { Device } from './schemas/deviceSchema';
import type { MeasurementSettings } from './schemas/measurementSchema';
import type { Profile } from './schemas/profileSchema';
import type { Rule } from './schemas/ruleSchema';

/** An immutable snapshot. A record that did not change keeps its object identity. */
export interface Configuration {
  profile: Profile;
  measurement: MeasurementSettings;
  /** Holds at most one device of kind `keyboard`. */
  devices: readonly Device[];
  /** In priority order. */
  rules: readonly Rule[];
}

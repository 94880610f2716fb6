import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../common/Clock';
import { OperationQueue } from '../common/OperationQueue';
import { loadConfiguration, saveConfiguration } from '../storage/configurationRepository';
import type { Database } from '../storage/Database';
import type { Configuration } from './Configuration';
import { ConfigurationError } from './ConfigurationError';
import { findConflicts } from './findConflicts';
import { deviceSchema, type Device } from './schemas/deviceSchema';
import { measurementSchema, type MeasurementSettings } from './schemas/measurementSchema';
import { profileSchema, type Profile } from './schemas/profileSchema';
import { ruleSchema, type Rule } from './schemas/ruleSchema';
import { parseRecord } from './validateRecord';

interface ConfigurationStoreOptions {
  database: Database;
  clock: Clock;
}

/**
 * Holds the configuration. Each change is validated and stored before `store` shows it. A change
 * rejects with `ConfigurationError` if it is invalid, or with the database's error, and then has
 * no effect.
 */
export class ConfigurationStore {
  readonly store: StoreApi<Configuration>;
  private readonly queue = new OperationQueue();

  private constructor(
    private readonly options: ConfigurationStoreOptions,
    configuration: Configuration,
  ) {
    this.store = createStore(() => configuration);
  }

  static async load(options: ConfigurationStoreOptions): Promise<ConfigurationStore> {
    return new ConfigurationStore(options, {
      profile: profileSchema.parse({}),
      measurement: measurementSchema.parse({}),
      devices: [],
      rules: [],
      ...(await loadConfiguration(options.database)),
    });
  }

  updateProfile(patch: Partial<Profile>): Promise<void> {
    return this.applyChange(({ profile }) => ({
      profile: parseRecord(profileSchema, { ...profile, ...patch }, 'Profile'),
    }));
  }

  updateMeasurement(settings: MeasurementSettings): Promise<void> {
    return this.applyChange(() => ({
      measurement: parseRecord(measurementSchema, settings, 'Measurement'),
    }));
  }

  /** Replaces the rule with the same `id`, or appends `rule` with the lowest priority. */
  saveRule(rule: Rule): Promise<void> {
    return this.applyChange(({ rules }) => ({
      rules: upsertRecord(rules, parseRecord(ruleSchema, rule, 'Rule')),
    }));
  }

  deleteRule(id: string): Promise<void> {
    return this.applyChange(({ rules }) => ({ rules: rules.filter((rule) => rule.id !== id) }));
  }

  /** `ids` must list each rule once, highest priority first. */
  reorderRules(ids: readonly string[]): Promise<void> {
    return this.applyChange(({ rules }) => {
      const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
      const orderedRules = [...new Set(ids)].flatMap((id) => rulesById.get(id) ?? []);
      if (ids.length !== rules.length || orderedRules.length !== rules.length) {
        throw new RangeError(`ids must list each of ${rules.length} rules once, received [${ids}]`);
      }
      return { rules: orderedRules };
    });
  }

  /** Replaces the device with the same `id`, or appends `device`. */
  saveDevice(device: Device): Promise<void> {
    return this.applyChange(({ devices }) => ({
      devices: upsertRecord(devices, parseRecord(deviceSchema, device, 'Device')),
    }));
  }

  /** Removes the device and disables the rules that name it. They keep their `sourceDeviceId`. */
  forgetDevice(id: string): Promise<void> {
    return this.applyChange(({ devices, rules }) => ({
      devices: devices.filter((device) => device.id !== id),
      rules: rules.map((rule) => (rule.sourceDeviceId === id ? { ...rule, enabled: false } : rule)),
    }));
  }

  /** Replaces everything. The records must be schema outputs, as from `parseConfigurationFile`. */
  replaceConfiguration(configuration: Configuration): Promise<void> {
    return this.applyChange(() => configuration);
  }

  /** Changes are queued, so that each one starts from the result of the one before. */
  private applyChange(
    computeChange: (current: Configuration) => Partial<Configuration>,
  ): Promise<void> {
    const { database, clock } = this.options;
    return this.queue.enqueueOperation(async () => {
      const previous = this.store.getState();
      const next = { ...previous, ...computeChange(previous) };
      const conflicts = findConflicts(next);
      if (conflicts.length > 0) throw new ConfigurationError(conflicts);
      const updatedAt = new Date(clock.getWallTimeMs()).toISOString();
      await saveConfiguration(database, { previous, next, updatedAt });
      this.store.setState(next, true);
    });
  }
}

function upsertRecord<Item extends { id: string }>(records: readonly Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

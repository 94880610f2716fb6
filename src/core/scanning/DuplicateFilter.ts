import type { Clock } from '../common/Clock';
import type { Profile } from '../configuration/schemas/profileSchema';

type DuplicateSettings = Pick<Profile, 'dedupMode' | 'dedupSeconds'>;

interface PostedValue {
  timeMs: number;
  isPasswordField: boolean;
}

/** Remembers posted values, each under the key of its device and value. */
export class DuplicateFilter {
  /** In order of `timeMs`, so that expired entries are at the front. */
  private readonly postedValues = new Map<string, PostedValue>();

  constructor(
    private readonly getSettings: () => DuplicateSettings,
    private readonly clock: Clock,
  ) {}

  get isEnabled(): boolean {
    return this.getSettings().dedupMode !== 'off';
  }

  /** Returns the posted value that a scan with `key` would duplicate, if any. */
  findOriginal(key: string): PostedValue | null {
    const postedValue = this.postedValues.get(key);
    return postedValue && !this.isExpired(postedValue) ? postedValue : null;
  }

  recordPostedValue(key: string, isPasswordField: boolean): void {
    this.postedValues.delete(key);
    this.postedValues.set(key, { timeMs: this.clock.getMonotonicTimeMs(), isPasswordField });
    for (const [oldKey, postedValue] of this.postedValues) {
      if (!this.isExpired(postedValue)) break;
      this.postedValues.delete(oldKey);
    }
  }

  clearMemory(): void {
    this.postedValues.clear();
  }

  private isExpired({ timeMs }: PostedValue): boolean {
    const { dedupMode, dedupSeconds } = this.getSettings();
    if (dedupMode !== 'window') return dedupMode === 'off';
    return this.clock.getMonotonicTimeMs() - timeMs > dedupSeconds * 1000;
  }
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SelectRow } from '../../ui/Choice';
import { useRuntime } from '../common/AppContext';
import { formatCount } from '../common/formatCount';
import { useRunAction } from '../common/useRunAction';

const PRESET_SECONDS = [30, 60, 120, 300, 900, 1800, 3600];

export function IdleResetRow(): ReactElement {
  const { configuration } = useRuntime();
  const runAction = useRunAction();
  const savedSeconds = useStore(configuration.store, (state) => state.profile.idleResetSeconds);
  // An imported configuration can hold a value that is no preset.
  const durations = [...new Set(PRESET_SECONDS.concat(savedSeconds ?? []))].sort(
    (left, right) => left - right,
  );
  const options = [null, ...durations].map((value) => ({ value, label: describeTimeout(value) }));

  return (
    <SelectRow
      title="Reset when idle"
      options={options}
      value={savedSeconds}
      onChange={(idleResetSeconds) =>
        void runAction(() => configuration.updateProfile({ idleResetSeconds }))
      }
    />
  );
}

function describeTimeout(seconds: number | null): string {
  if (seconds === null) return 'Never';
  return seconds % 60 === 0 ? formatCount(seconds / 60, 'minute') : formatCount(seconds, 'second');
}

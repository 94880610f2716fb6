import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../ui/EmptyState';
import { useRuntime } from '../common/AppContext';
import { FirstStepsPane } from '../common/FirstStepsPane';

export function RulesPlaceholder(): ReactElement {
  const hasRules = useStore(useRuntime().configuration.store, (state) => state.rules.length > 0);
  return hasRules ? (
    <EmptyState
      icon={Crosshair}
      tone="neutral"
      title="No rule selected"
      message="Choose a rule to test it or edit it."
    />
  ) : (
    <FirstStepsPane
      title="How to make a rule"
      steps={[
        'Open your page in the Browser.',
        'Tap New rule, then Pick on page.',
        'Tap the field that gets the scan, and save.',
      ]}
      footer="From then on, scans go to that field without a tap."
    />
  );
}

import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useListDetail } from '../../../ui/ListDetailContext';
import { ListScreen } from '../../../ui/Screen';
import { useRuntime } from '../../common/AppContext';
import type { RulesParamList } from '../routes';
import { RuleList } from './RuleList';

export function RulesScreen(): ReactElement {
  const rules = useStore(useRuntime().configuration.store, (state) => state.rules);
  const { openDetail } = useListDetail<RulesParamList>();
  const buttonProps = {
    label: 'New rule',
    icon: Plus,
    onPress: () => openDetail('RuleEditor', {}),
  };

  if (rules.length === 0) {
    return (
      <ListScreen title="Rules">
        <EmptyState
          icon={Crosshair}
          title="No rules yet; scans go to the focused field."
          message="A rule sends each scan to the field that you pick on your page, without a tap."
        >
          <Button {...buttonProps} />
        </EmptyState>
      </ListScreen>
    );
  }
  return (
    <ListScreen title="Rules" isScrollable={false} actions={<Button {...buttonProps} isCompact />}>
      <RuleList rules={rules} />
    </ListScreen>
  );
}

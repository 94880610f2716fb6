import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { createListDetailNavigator } from '../../ui/createListDetailNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { RuleEditorScreen } from './editor/RuleEditorScreen';
import { RulesScreen } from './list/RulesScreen';
import type { RulesParamList } from './routes';

const Stack = createListDetailNavigator<RulesParamList>();

export function RulesTab(): ReactElement {
  return (
    <Stack.Navigator
      list={<RulesScreen />}
      placeholder={
        <EmptyState
          icon={Crosshair}
          tone="neutral"
          title="No rule selected"
          message="A rule sends each scan to the right field. Select one to edit it, or create one."
        />
      }
    >
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
    </Stack.Navigator>
  );
}

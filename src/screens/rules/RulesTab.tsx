import type { ReactElement } from 'react';
import { createListDetailNavigator } from '../../ui/createListDetailNavigator';
import { RuleEditorScreen } from './editor/RuleEditorScreen';
import { RulesScreen } from './list/RulesScreen';
import type { RulesParamList } from './routes';
import { RulesPlaceholder } from './RulesPlaceholder';

const Stack = createListDetailNavigator<RulesParamList>();

export function RulesTab(): ReactElement {
  return (
    <Stack.Navigator list={<RulesScreen />} placeholder={<RulesPlaceholder />}>
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
    </Stack.Navigator>
  );
}

import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { createListDetailNavigator } from '../../ui/createListDetailNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { AllowedHostsScreen } from '../kiosk/AllowedHostsScreen';
import { KioskSettingsScreen } from '../kiosk/KioskSettingsScreen';
import { ScanLogScreen } from '../scan-log/ScanLogScreen';
import { AboutScreen } from './AboutScreen';
import { DuplicateFilterScreen } from './DuplicateFilterScreen';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';
import { MeasurementScreen } from './MeasurementScreen';
import type { SettingsParamList } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { StartPageScreen } from './StartPageScreen';

const Stack = createListDetailNavigator<SettingsParamList>();

export function SettingsTab(): ReactElement {
  return (
    <Stack.Navigator
      list={<SettingsScreen />}
      placeholder={
        <EmptyState
          icon={Settings}
          tone="neutral"
          title="No setting selected"
          message="Choose a setting from the list."
        />
      }
    >
      <Stack.Screen name="StartPage" component={StartPageScreen} />
      <Stack.Screen name="AllowedHosts" component={AllowedHostsScreen} />
      <Stack.Screen name="Kiosk" component={KioskSettingsScreen} />
      <Stack.Screen name="DuplicateFilter" component={DuplicateFilterScreen} />
      <Stack.Screen name="Measurement" component={MeasurementScreen} />
      <Stack.Screen name="ScanLog" component={ScanLogScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}

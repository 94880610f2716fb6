import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../../ui/ListRow';
import { useRuntime } from '../../common/AppContext';
import { describeMeasurement } from '../../settings/settingDescriptions';
import type { DevicesParamList } from '../routes';

/** Opens the Settings page with the unit and rounding, which all meters share. */
export function MeasurementRow(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<DevicesParamList>>();
  const measurement = useStore(useRuntime().configuration.store, (state) => state.measurement);
  return (
    <ListRow
      title="Measurement"
      value={describeMeasurement(measurement)}
      onPress={() => navigation.navigate('Measurement')}
    />
  );
}

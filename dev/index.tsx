import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';
import { emulateMiddleEllipsis } from './preview/emulateMiddleEllipsis';

if (Platform.OS === 'web') emulateMiddleEllipsis();
registerRootComponent(DevApp);

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/app/App';
import type { Services } from './src/app/Services';
import { createSystemServices } from './src/platform/createSystemServices';
import { createDeviceServices } from './src/platform/devices/createDeviceServices';

void preventAutoHideAsync();

const services: Services = { ...createSystemServices(), deviceServices: createDeviceServices() };

registerRootComponent(() => createElement(App, { services }));

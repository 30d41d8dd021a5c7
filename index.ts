import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createDeviceServices } from './src/services/deviceServices';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_SERVER_URL=${serverUrl} is not an HTTPS URL`);
}

const services = createDeviceServices(serverUrl.replace(/\/$/, ''));

registerRootComponent(() => createElement(App, { services }));

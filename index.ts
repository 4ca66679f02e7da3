import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './App';
import { parseProductionConfig } from './config/parseProductionConfig';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createFirebaseClients } from './src/services/firebase/createFirebaseClients';
import { createSecurePersistence } from './src/services/firebase/createSecurePersistence';

const config = parseProductionConfig(Constants.expoConfig?.extra);
const firebase = createFirebaseClients(config.firebase, config.region, createSecurePersistence());
const services = createDeviceServices(config, firebase);

registerRootComponent(() => createElement(App, { services }));

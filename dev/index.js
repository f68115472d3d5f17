import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { getServiceUrl, PORTS, PROJECT_ID } from './addresses';
import { createLocalBilling } from './billing/localBilling';
import { localFileStore } from './fileStore/localFileStore';
import { createLocalPush } from './push/localPush';

// Every development server runs on the machine that served this bundle.
const launchUrl = Platform.OS === 'web' ? window.location.href : undefined;
const { hostname } = new URL(launchUrl ?? `http://${Constants.expoConfig.hostUri}`);

const config = {
  appUrl: getServiceUrl('app', hostname),
  termsUrl: `${getServiceUrl('testStore', hostname)}/legal`,
  privacyUrl: `${getServiceUrl('testStore', hostname)}/legal`,
  firebase: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
  emulators: { host: hostname, ports: PORTS },
};

const services = {
  billing: createLocalBilling({
    storeUrl: getServiceUrl('testStore', hostname),
    storage: AsyncStorage,
  }),
  push: createLocalPush({
    relayUrl: getServiceUrl('pushRelay', hostname),
    storage: AsyncStorage,
    launchUrl,
  }),
  fileStore: localFileStore,
};

registerRootComponent(() => <App config={config} services={services} />);

import { registerRootComponent } from 'expo';

import { App } from './src/App';

const config = {
  appUrl: process.env.EXPO_PUBLIC_APP_URL,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  serviceWorkerUrl: '/service-worker.js',
  firebase: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
};

// A release adds its `billing`, `push` and `fileStore` here: see docs/deploying.md.
const services = {};

registerRootComponent(() => <App config={config} services={services} />);

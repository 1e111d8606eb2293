import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceServices, createSharingServices, Root, type Services } from './src';
import { finishSignInPopup } from './src/services/signIn/returnLink';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const services: Services = { ...createDeviceServices(), sharing: apiUrl ? createSharingServices(apiUrl) : undefined };

// A second copy of the app in the popup would take the storage over from the first.
if (!finishSignInPopup()) registerRootComponent(() => <Root services={services} />);

import '@expo/metro-runtime';
import { createDeviceServices, createSharingServices, Root, type Services } from '@rosinbook/mobile/src';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { apiUrlBeside } from './api/address';
import { withDemoSeason } from './demo/withDemoSeason';
import { createFixedSignIn } from './standIns/fixedSignIn';

const isDemo = process.env.EXPO_PUBLIC_DEMO === '1';
const namespace = isDemo ? 'rosinbook-demo' : undefined;
const appUrl = Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;

const device = createDeviceServices(namespace);
const services: Services = {
    ...device,
    storage: isDemo ? withDemoSeason(device.storage) : device.storage,
    sharing: { ...createSharingServices(apiUrlBeside(appUrl), namespace), signIn: createFixedSignIn() },
};

registerRootComponent(() => <Root services={services} />);

import '@expo/metro-runtime';
import { createDeviceServices, Root, type Services } from '@rosinbook/mobile/src';
import { registerRootComponent } from 'expo';

const services: Services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);

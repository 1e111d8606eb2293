import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceServices, Root, type Services } from './src';

const services: Services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);

export { createDeviceServices, createSharingServices } from './services/createServices';
export type { Services } from './services/services';
export { Root } from './shell/Root';

export { createDeviceServices } from './services/createServices';
export { createSharingServices } from './services/createSharingServices';
export type { Services } from './services/services';
export { Root } from './shell/Root';

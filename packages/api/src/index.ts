export type { ApiOptions } from './config/options';
export type { IdTokenVerifier } from './services/googleVerifier';
export { startApi, type RunningApi } from './startApi';

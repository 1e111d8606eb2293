export * from './apiClient';
export * from './broadcastRecord';
export type * from './broadcastService';
export * from './feed';
export * from './publicNames';
export * from './publisher';

export * from './broadcastRecord';

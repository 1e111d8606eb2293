export * from './backupFile';
export * from './planRestore';

export * from './backupFile';
export { BACKUP_KINDS, countRecords, removeOrphans, type BackupRecords } from './backupRecords';
export * from './planRestore';

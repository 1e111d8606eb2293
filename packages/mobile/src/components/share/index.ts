export * from './ExportSheet';
export * from './imageFormats';

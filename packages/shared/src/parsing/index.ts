export * from './decodeUtf8';
export type * from './parseResult';

export * from './decodeText';

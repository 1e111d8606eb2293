export * from './createI18n';
export * from './languages';
export type * from './translation';

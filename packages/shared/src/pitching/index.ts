export * from './pitchLimits';

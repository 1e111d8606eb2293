export * from './arms';
export * from './pitchLimits';

export * from './wallClock';

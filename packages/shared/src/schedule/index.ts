export * from './scheduleEvent';

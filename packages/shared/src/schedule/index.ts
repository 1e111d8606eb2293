export * from './calendar';
export * from './scheduleEvent';

export * from './agenda';
export * from './calendar';
export * from './eventForm';
export * from './scheduleEvent';
export { laterSessions, weeklyDays } from './weekly';

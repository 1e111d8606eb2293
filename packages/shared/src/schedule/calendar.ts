import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { toDay, toLocalDate, type Day, type WallClock } from '../time';

const MINUTE = 60_000;

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;
export const daysAfter = (day: Day, days: number): Day => toDay(addDays(toLocalDate(day), days));
export const monthsAfter = (day: Day, months: number): Day => toDay(addMonths(toLocalDate(day), months));

/** The same hour on another day. */
export const onDay = (time: WallClock, day: Day): WallClock => day + time.slice(10);

// Reckoned in UTC, which has no clock changes.
const asInstant = (time: WallClock): number => Date.parse(`${time}Z`);

export const minutesBetween = (from: WallClock, to: WallClock): number => (asInstant(to) - asInstant(from)) / MINUTE;

export const minutesAfter = (time: WallClock, minutes: number): WallClock =>
    new Date(asInstant(time) + minutes * MINUTE).toISOString().slice(0, 16);

/** The whole weeks that cover the month of `day`. Sunday is 0. */
export function weeksOfMonth(day: Day, weekStartsOn: 0 | 1): Day[][] {
    const start = toLocalDate(firstOfMonth(day));
    return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((first) =>
        Array.from({ length: 7 }, (_, offset) => toDay(addDays(first, offset)))
    );
}

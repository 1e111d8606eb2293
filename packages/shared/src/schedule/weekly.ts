import { dayOf, type Day } from '../time';
import { startingAt } from './agenda';
import { daysAfter, minutesAfter, minutesBetween, onDay } from './calendar';
import type { ScheduleEvent } from './scheduleEvent';

/** `first` and every week after it, `until` included. */
export function weeklyDays(first: Day, until: Day): Day[] {
    const days: Day[] = [];
    for (let day = first; day <= until; day = daysAfter(day, 7)) days.push(day);
    return days;
}

/** Each session is an event of its own, so that one can be moved or called off. */
export function repeatWeekly(first: ScheduleEvent, until: Day, newId: () => string): ScheduleEvent[] {
    return weeklyDays(dayOf(first.start), until).map((day, week) => ({
        ...startingAt(first, onDay(first.start, day)),
        id: week === 0 ? first.id : newId(),
        seriesId: first.seriesId ?? first.id,
    }));
}

export function laterSessions({ seriesId, start }: ScheduleEvent, events: readonly ScheduleEvent[]): ScheduleEvent[] {
    return seriesId ? events.filter((other) => other.seriesId === seriesId && other.start > start) : [];
}

/** Makes in a later session the changes that turned `before` into `after`, and no others. */
export function carryOver(before: ScheduleEvent, after: ScheduleEvent, session: ScheduleEvent): ScheduleEvent {
    const isRetimed = before.start !== after.start || before.end !== after.end;
    const movedStart = minutesAfter(onDay(before.start, dayOf(session.start)), minutesBetween(before.start, after.start));
    const { start, end } = isRetimed ? startingAt(after, movedStart) : session;
    const text = (field: 'place' | 'note'): string | undefined => (before[field] === after[field] ? session : after)[field];
    return { ...session, start, end, place: text('place'), note: text('note') };
}

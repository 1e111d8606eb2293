import * as z from 'zod';
import { HOME_AWAY } from '../game';
import { nameSchema, noteSchema, wallClockSchema } from '../schema';
import { dayOf } from '../time';
import { monthsAfter } from './calendar';
import { EVENT_KINDS, type ScheduleEvent } from './scheduleEvent';
import { carryOver, repeatWeekly } from './weekly';

const MAX_REPEAT_MONTHS = 12;

const optionalText = z.string().transform((text) => text.trim() || undefined);

export const eventFormSchema = z
    .object({
        kind: z.enum(EVENT_KINDS),
        opponent: optionalText,
        homeAway: z.enum(HOME_AWAY),
        start: wallClockSchema,
        end: wallClockSchema.nullable(),
        place: optionalText.pipe(noteSchema.optional()),
        note: optionalText.pipe(noteSchema.optional()),
        repeatUntil: z.iso.date().nullable(),
        changeLater: z.boolean(),
    })
    .superRefine(({ kind, opponent, start, end, repeatUntil }, context) => {
        const refuse = (field: string, message: string): void => context.addIssue({ code: 'custom', path: [field], message });
        if (end && end <= start) refuse('end', 'schedule.errors.endBeforeStart');
        if (kind === 'game' && !nameSchema.optional().safeParse(opponent).success) refuse('opponent', 'common.errors.nameTooLong');
        if (kind !== 'training' || !repeatUntil) return;
        if (repeatUntil < dayOf(start)) refuse('repeatUntil', 'schedule.errors.untilBeforeStart');
        if (repeatUntil > monthsAfter(dayOf(start), MAX_REPEAT_MONTHS)) refuse('repeatUntil', 'schedule.errors.untilTooFar');
    });

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventForm = z.output<typeof eventFormSchema>;

export function eventFormOf(event: ScheduleEvent): EventFormValues {
    const { kind, start, end = null, opponent = '', homeAway = 'home', place = '', note = '' } = event;
    return { kind, opponent, homeAway, start, end, place, note, repeatUntil: null, changeLater: false };
}

/** Every event that saving the form writes. `later` is the rest of the series that `original` is in. */
export function eventsFromForm(
    form: EventForm,
    original: ScheduleEvent,
    later: readonly ScheduleEvent[],
    newId: () => string
): ScheduleEvent[] {
    const { kind, start, place, note, opponent, homeAway } = form;
    const { id, teamId, gameId, seriesId } = original;
    const common = { id, teamId, kind, start, end: form.end ?? undefined, place, note };
    if (kind === 'game') return [{ ...common, opponent, homeAway, gameId }];

    const training = { ...common, seriesId };
    if (form.repeatUntil) return repeatWeekly(training, form.repeatUntil, newId);
    return [training, ...(form.changeLater ? later.map((session) => carryOver(original, training, session)) : [])];
}

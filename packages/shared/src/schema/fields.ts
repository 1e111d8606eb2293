import * as z from 'zod';

export const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 1000;

// Messages are translation keys, so that a form shows them in the coach's language.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,39}$/);
export const nameSchema = z.string().trim().min(1, 'common.errors.nameRequired').max(MAX_NAME_LENGTH, 'common.errors.nameTooLong');
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'common.errors.noteTooLong');
export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** A moment, such as when a record was saved. */
export const instantSchema = z.iso.datetime();

/** `2027-04-03T10:30`, with no zone: a game keeps the day and hour typed wherever the phone goes. */
export const wallClockSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

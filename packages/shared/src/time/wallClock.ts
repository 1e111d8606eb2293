import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `2027-04-03T10:30`. Sorts as text. */
export type WallClock = string;
/** `2027-04-03`. Sorts as text. */
export type Day = string;

export const toWallClock = (date: Date): WallClock => lightFormat(date, "yyyy-MM-dd'T'HH:mm");
export const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');
export const toLocalDate = (value: WallClock | Day): Date => parseISO(value);
export const dayOf = (value: WallClock): Day => value.slice(0, 10);
export const seasonOf = (value: WallClock | Day): number => Number(value.slice(0, 4));

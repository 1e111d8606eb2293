import type { Language } from '@rosinbook/shared/i18n';
import type { Day, WallClock } from '@rosinbook/shared/time';
import { useCallback } from 'react';
import { useLanguage } from './useLanguage';

const STYLES = {
    /** 4/3 */
    numeric: { month: 'numeric', day: 'numeric' },
    /** Apr 3 */
    short: { month: 'short', day: 'numeric' },
    /** Sat, Apr 3 */
    medium: { weekday: 'short', month: 'short', day: 'numeric' },
    /** Sat, Apr 3, 2027 */
    long: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
    monthAndYear: { year: 'numeric', month: 'long' },
    monthShort: { month: 'short' },
    weekday: { weekday: 'long' },
    weekdayShort: { weekday: 'short' },
    time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;
export type FormatDate = (value: WallClock | Day, style: DateStyle) => string;

// Making a formatter is slow on phones.
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** Read and written as UTC, which has no clock changes: the day and hour shown are always those typed. */
function formatDate(value: WallClock | Day, style: DateStyle, language: Language): string {
    const formatter = (formatters[`${language} ${style}`] ??= new Intl.DateTimeFormat(language, {
        ...STYLES[style],
        timeZone: 'UTC',
    }));
    return formatter.format(new Date(value.includes('T') ? `${value}Z` : value));
}

export function useDateFormat(): FormatDate {
    const language = useLanguage();
    return useCallback((value, style) => formatDate(value, style, language), [language]);
}

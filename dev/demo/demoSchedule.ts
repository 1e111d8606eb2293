import { daysAfter, type ScheduleEvent } from '@rosinbook/shared/schedule';
import { seasonOf, toLocalDate, type Day, type WallClock } from '@rosinbook/shared/time';
import { FOXES } from './foxes';

export const GAMES_A_SEASON = 30;

const [MONDAY, WEDNESDAY, THURSDAY, SATURDAY] = [1, 3, 4, 6];
const GAME_DAYS = [WEDNESDAY, SATURDAY];
const OPPONENTS = [
    'Harbor Hawks',
    'Oak Hill Owls',
    'Mesa Coyotes',
    'Lakeside Otters',
    'Northgate Bears',
    'Bayview Rays',
    'Pine Ridge Elks',
];

export const opponentOf = (index: number): string => OPPONENTS[index % OPPONENTS.length] ?? '';

/** The first `count` days that fall on these weekdays, walking forwards or backwards from `from`. */
function daysOn(weekdays: number[], from: Day, step: 1 | -1, count: number): Day[] {
    const days: Day[] = [];
    for (let day = from; days.length < count; day = daysAfter(day, step)) {
        if (weekdays.includes(toLocalDate(day).getDay())) days.push(day);
    }
    return days;
}

const firstPitch = (day: Day): WallClock => `${day}T${toLocalDate(day).getDay() === SATURDAY ? '10:00' : '17:30'}`;

/** Newest first. Each season stays inside one year, so early in a year the latest one is last year's. */
export function pastGameDates(count: number, today: Day): WallClock[] {
    const days: Day[] = [];
    for (let last = daysAfter(today, -1); days.length < count; last = `${seasonOf(last) - 1}-${days.length ? '07' : '12'}-31`) {
        const season = daysOn(GAME_DAYS, last, -1, Math.min(GAMES_A_SEASON, count - days.length));
        if (season.every((day) => seasonOf(day) === seasonOf(last))) days.push(...season);
    }
    return days.map(firstPitch);
}

/** Two weekly trainings around today, and the next four games. */
export function demoEvents(today: Day): ScheduleEvent[] {
    const training = (weekday: number, place: string, note: string): ScheduleEvent[] =>
        daysOn([weekday], daysAfter(today, -28), 1, 10).map((day) => ({
            id: `training-${day}`,
            teamId: FOXES.id,
            kind: 'training',
            start: `${day}T17:00`,
            end: `${day}T18:30`,
            place,
            note,
            seriesId: `weekly-${weekday}`,
        }));
    const games = daysOn(GAME_DAYS, daysAfter(today, 1), 1, 4).map((day, index): ScheduleEvent => ({
        id: `fixture-${index + 1}`,
        teamId: FOXES.id,
        kind: 'game',
        start: firstPitch(day),
        opponent: opponentOf(index + 3),
        homeAway: index % 2 ? 'away' : 'home',
        place: index % 2 ? 'County Sports Complex' : 'Riverside Park, Field 2',
    }));
    return [
        ...training(MONDAY, 'Eastside batting cages', 'Bring your own helmet.'),
        ...training(THURSDAY, 'Riverside Park, Field 2', 'Cutoffs and rundowns.'),
        ...games,
    ];
}

import type { Game, GameSummary } from '../game';
import { compareCodeUnits } from '../sorting';
import { dayOf, type Day, type WallClock } from '../time';
import { firstOfMonth, minutesAfter, minutesBetween } from './calendar';
import type { ScheduleEvent } from './scheduleEvent';

export type AgendaGame = GameSummary | Pick<Game, 'id' | 'teamId' | 'opponent' | 'date' | 'homeAway' | 'state'>;

export interface AgendaEntry {
    /** As it stands today. A game that was never scheduled gets one made up, with the game's id. */
    event: ScheduleEvent;
    game?: AgendaGame;
}

/** The event at another time, lasting as long. */
export function startingAt(event: ScheduleEvent, start: WallClock): ScheduleEvent {
    return { ...event, start, end: event.end && minutesAfter(start, minutesBetween(event.start, event.end)) };
}

const isSameName = (one: string, other: string): boolean =>
    one.normalize('NFKC').toLowerCase() === other.normalize('NFKC').toLowerCase();

/** By event id. A game that no event names takes the nearest free one of its day, unless that has another opponent. */
function matchGames(events: readonly ScheduleEvent[], games: readonly AgendaGame[]): Map<string, AgendaGame> {
    const unmatched = new Map(games.map((game) => [game.id, game]));
    const matches = new Map<string, AgendaGame>();
    const match = (event: ScheduleEvent, game?: AgendaGame): void => {
        if (game && !matches.has(event.id) && unmatched.delete(game.id)) matches.set(event.id, game);
    };

    const fixtures = events.filter(({ kind }) => kind === 'game');
    for (const event of fixtures) match(event, unmatched.get(event.gameId ?? ''));

    const pairs = fixtures
        .filter(({ id }) => !matches.has(id))
        .flatMap((event) =>
            [...unmatched.values()]
                .filter(
                    (game) => dayOf(game.date) === dayOf(event.start) && isSameName(game.opponent, event.opponent ?? game.opponent)
                )
                .map((game) => ({
                    event,
                    game,
                    unnamed: Number(!event.opponent),
                    gap: Math.abs(minutesBetween(event.start, game.date)),
                }))
        );
    for (const { event, game } of pairs.sort((one, other) => one.unnamed - other.unnamed || one.gap - other.gap))
        match(event, game);
    return matches;
}

function withGame(event: ScheduleEvent, game?: AgendaGame): AgendaEntry {
    if (!game) return { event };
    return { event: { ...startingAt(event, game.date), opponent: game.opponent, homeAway: game.homeAway, gameId: game.id }, game };
}

/** Every event and game, each once, earliest first. Once there is a game, its date and opponent are what count. */
export function agendaOf(events: readonly ScheduleEvent[], games: readonly AgendaGame[]): AgendaEntry[] {
    const matches = matchGames(events, games);
    const scheduled = new Set(matches.values());
    return [
        ...events.map((event) => withGame(event, matches.get(event.id))),
        ...games
            .filter((game) => !scheduled.has(game))
            .map((game) => withGame({ id: game.id, teamId: game.teamId, kind: 'game', start: game.date }, game)),
    ].sort((first, second) => compareCodeUnits(first.event.start, second.event.start));
}

export const entriesOn = (agenda: readonly AgendaEntry[], day: Day): AgendaEntry[] =>
    agenda.filter(({ event }) => event.start.startsWith(day));

/** The events that start in `month`, which is the first day of a month. A day without events has no key. */
export function groupMonthByDay(agenda: readonly AgendaEntry[], month: Day): Map<Day, ScheduleEvent[]> {
    const eventsByDay = new Map<Day, ScheduleEvent[]>();
    for (const { event } of agenda) {
        const day = dayOf(event.start);
        if (firstOfMonth(day) === month) eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
    }
    return eventsByDay;
}

export const entriesFrom = (agenda: readonly AgendaEntry[], today: Day): AgendaEntry[] =>
    agenda.filter(({ event, game }) => event.start >= today && game?.state !== 'final');

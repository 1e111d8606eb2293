import { remembered } from '../fold/remembered';
import type { Move, PlayEvent } from '../model/events';
import type { JournalEntry, JournalEvent, Scoresheet } from '../model/journal';
import type { GameSetup } from '../model/setup';

/*
 * The stored journal is a list whose order gives each `seq`:
 *   "bsf"                         pitches, a letter each; capitals while we bat
 *   ["1B", "us", 3, "24:1 01"]    a play: result, side, batter, moves, and an object if there is more to say
 *   {...}                         anything else, as it is in memory, but for the play that it carries
 * A move is from, to, `x` for an out, and the runner. A number stands for that player of the setup.
 */

const LETTERS = { us: { BALL: 'B', STRIKE: 'S', FOUL: 'F' }, them: { BALL: 'b', STRIKE: 's', FOUL: 'f' } };
const PITCH_BY_LETTER = new Map(
    Object.entries(LETTERS).flatMap(([side, letters]) =>
        Object.entries(letters).map(([type, letter]) => [letter, { type, side }] as const)
    )
);
const PACKED_MOVE = /^(\d)(\d)(x?)(?::(\d+))?$/;

const idsOf = ({ us, them }: GameSetup): string[] => [...us.players, ...them.players].map(({ id }) => id);
const saysAnything = (fields: object): boolean => Object.values(fields).some((value) => value !== undefined);

function packMove(move: Move, ids: string[]): string | Move {
    const { runner, from, to, out, ...rest } = move;
    if (saysAnything(rest) || (runner !== undefined && !ids.includes(runner))) return move;
    return `${from}${to}${out ? 'x' : ''}${runner === undefined ? '' : `:${ids.indexOf(runner)}`}`;
}

function packPlay({ type, side, batterId, moves, ...rest }: PlayEvent, ids: string[]): unknown[] {
    const batter = batterId !== undefined && ids.includes(batterId) ? ids.indexOf(batterId) : (batterId ?? null);
    const packed = moves.map((move) => packMove(move, ids));
    const isPlain = packed.length > 0 && packed.every((move) => typeof move === 'string');
    return [type, side, batter, isPlain ? packed.join(' ') : packed, ...(saysAnything(rest) ? [rest] : [])];
}

function packEvent(event: JournalEvent, ids: string[]): unknown {
    if ('moves' in event) return packPlay(event, ids);
    if ('event' in event) return { ...event, event: packEvent(event.event, ids) };
    const isPitch = event.type === 'BALL' || event.type === 'STRIKE' || event.type === 'FOUL';
    return isPitch && event.pitcherId === undefined ? LETTERS[event.side][event.type] : event;
}

const packerFor = remembered((setup: GameSetup) => {
    const ids = idsOf(setup);
    return remembered(({ event }: JournalEntry) => packEvent(event, ids));
});

export function packJournal({ setup, journal }: Scoresheet): unknown[] {
    const packEntry = packerFor(setup);
    const items: unknown[] = [];
    for (const entry of journal) {
        const item = packEntry(entry);
        const last = items[items.length - 1];
        if (typeof item === 'string' && typeof last === 'string') items[items.length - 1] = last + item;
        else items.push(item);
    }
    return items;
}

// Unpacking passes on whatever it cannot read, for the schema to refuse.

function unpackMove(move: unknown, ids: string[]): unknown {
    const [, from, to, out, runner] = (typeof move === 'string' && PACKED_MOVE.exec(move)) || [];
    if (from === undefined) return move;
    return {
        ...(runner && { runner: ids[Number(runner)] ?? null }),
        from: Number(from),
        to: Number(to),
        ...(out && { out: true }),
    };
}

function unpackPlay([type, side, batter, moves, rest]: unknown[], ids: string[]): unknown {
    const listed: unknown = typeof moves === 'string' ? moves.split(' ') : moves;
    return {
        ...(typeof rest === 'object' && rest),
        type,
        side,
        ...(batter !== null && { batterId: typeof batter === 'number' ? (ids[batter] ?? batter) : batter }),
        moves: Array.isArray(listed) ? listed.map((move) => unpackMove(move, ids)) : listed,
    };
}

function unpackEvent(item: unknown, ids: string[]): unknown {
    if (typeof item === 'string') return PITCH_BY_LETTER.get(item);
    return Array.isArray(item) ? unpackPlay(item, ids) : item;
}

export function unpackJournal(setup: GameSetup, items: unknown[]): unknown[] {
    const ids = idsOf(setup);
    return items
        .flatMap((item): unknown[] => (typeof item === 'string' ? item.split('') : [item]))
        .map((item, index) => {
            const carries = typeof item === 'object' && item !== null && 'event' in item;
            return { seq: index + 1, event: carries ? { ...item, event: unpackEvent(item.event, ids) } : unpackEvent(item, ids) };
        });
}

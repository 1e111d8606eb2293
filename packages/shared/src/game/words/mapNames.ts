import { type GameEvent, isPeopleEvent } from '../model/events';
import type { JournalEntry, JournalEvent } from '../model/journal';
import type { GamePlayer, GameSetup } from '../model/setup';

/** Undefined leaves the player with a number only. */
type Rename = (name: string, player: GamePlayer) => string | undefined;

const renamePlayers = (players: GamePlayer[], rename: Rename): GamePlayer[] =>
    players.map((player) => (player.name ? { ...player, name: rename(player.name, player) || undefined } : player));

const renameInEvent = (event: GameEvent, rename: Rename): GameEvent =>
    isPeopleEvent(event) && event.players ? { ...event, players: renamePlayers(event.players, rename) } : event;

function renameInJournal(event: JournalEvent, rename: Rename): JournalEvent {
    switch (event.type) {
        case 'AMEND':
        case 'INSERT':
            return { ...event, event: renameInEvent(event.event, rename) };
        case 'EDIT':
            return { ...event, edits: event.edits.map((edit) => ({ ...edit, event: renameInEvent(edit.event, rename) })) };
        case 'DELETE':
        case 'STATE':
        case 'UNDO':
        case 'REDO':
            return event;
        default:
            return renameInEvent(event, rename);
    }
}

/** Passes every player's name in a setup or a journal entry through `rename`. */
export function mapNames(setup: GameSetup, rename: Rename): GameSetup;
export function mapNames(entry: JournalEntry, rename: Rename): JournalEntry;
export function mapNames(value: GameSetup | JournalEntry, rename: Rename): GameSetup | JournalEntry {
    if ('seq' in value) return { ...value, event: renameInJournal(value.event, rename) };
    const { us, them } = value;
    return {
        ...value,
        us: { ...us, players: renamePlayers(us.players, rename) },
        them: { ...them, players: renamePlayers(them.players, rename) },
    };
}

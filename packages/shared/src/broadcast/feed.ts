import { mapNames, type Game, type JournalEntry } from '../game';
import type { Language } from '../i18n';
import type { BroadcastDetails, BroadcastStatus } from '../protocol';
import type { Team } from '../team';
import type { BroadcastChoices } from './broadcastRecord';
import { markOf } from './mark';
import { publicName, type NameStyle } from './publicNames';

/** `mark` stands for the journal up to and including this entry. */
export interface MarkedEntry extends JournalEntry {
    mark: string;
}

/** Everything of a game that leaves the phone: what the server should come to hold. */
export interface Feed {
    status: BroadcastStatus;
    details: BroadcastDetails;
    detailsMark: string;
    entries: MarkedEntry[];
    /** Stands for all of the above. */
    mark: string;
}

/** So that a tap marks one entry, however long the game. */
const marked = new WeakMap<JournalEntry, { names: NameStyle; after: string; entry: MarkedEntry }>();

function markEntry(source: JournalEntry, names: NameStyle, after: string): MarkedEntry {
    const known = marked.get(source);
    if (known?.names === names && known.after === after) return known.entry;
    const { seq, event } = mapNames(source, (name) => publicName(name, names));
    const entry = { seq, event, mark: markOf([after, event]) };
    marked.set(source, { names, after, entry });
    return entry;
}

function statusOf({ state }: Game, { stoppedAtSeq }: BroadcastChoices): BroadcastStatus {
    if (stoppedAtSeq !== undefined || state === 'suspended') return 'stopped';
    return state === 'final' ? 'ended' : 'live';
}

export function feedOf(game: Game, team: Team, language: Language, choices: BroadcastChoices): Feed {
    const { names, youtubeId, stoppedAtSeq } = choices;
    const details: BroadcastDetails = {
        setup: mapNames(game.setup, (name) => publicName(name, names)),
        teamName: team.name,
        opponent: game.opponent,
        uniform: team.uniform,
        language,
        pitchLimit: team.pitchLimits?.dailyMaximum,
        youtubeId,
    };
    const entries: MarkedEntry[] = [];
    for (const entry of game.journal.slice(0, stoppedAtSeq)) entries.push(markEntry(entry, names, entries.at(-1)?.mark ?? ''));

    const status = statusOf(game, choices);
    const detailsMark = markOf(details);
    return { status, details, detailsMark, entries, mark: markOf([status, detailsMark, entries.at(-1)?.mark]) };
}

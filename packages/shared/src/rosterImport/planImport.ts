import { createPlayer, parseJerseyNumber, type Player } from '../roster';
import type { ListedFields, ListedPlayer } from './readPlayers';
import { wordKey } from './words';

/** What the coach changed in the preview, by row. */
export type ImportEdits = Record<number, { number?: string; leftOut?: boolean }>;

export type NumberProblem = 'missing' | 'outOfRange' | 'taken';

export interface PlannedPlayer extends ListedPlayer {
    /** The player of the same name who is already on the team. */
    existing?: Player;
    number?: number;
    leftOut: boolean;
    outcome: 'new' | 'updated' | 'unchanged';
    problem?: NumberProblem;
}

/** Pairs rows with teammates by name; namesakes by number first. */
function pairUp(listed: ListedPlayer[], team: readonly Player[]): Map<ListedPlayer, Player> {
    const nameKey = (name: string): string => wordKey(name) || name;
    const pairs = new Map<ListedPlayer, Player>();
    const free = new Map(
        [...team]
            .sort((one, other) => Number(one.archived) - Number(other.archived))
            .map((player) => [player, nameKey(player.name)])
    );
    for (const needsNumber of [true, false]) {
        for (const row of listed.filter((candidate) => !pairs.has(candidate))) {
            const key = nameKey(row.fields.name);
            const [match] =
                [...free].find(([{ number }, name]) => name === key && (!needsNumber || number === row.fields.number)) ?? [];
            if (!match) continue;
            pairs.set(row, match);
            free.delete(match);
        }
    }
    return pairs;
}

function updated(player: Player, fields: ListedFields, number: number): Player {
    const positions = fields.positions.length > 0 ? fields.positions : player.positions;
    return { ...player, ...fields, name: player.name, positions, number, archived: false };
}

/** What importing would do to each row. Importing the same rows again changes nobody. */
export function planImport(listed: ListedPlayer[], team: readonly Player[], edits: ImportEdits): PlannedPlayer[] {
    const pairs = pairUp(listed, team);
    const planned = listed.map((row): PlannedPlayer => {
        const existing = pairs.get(row);
        const { number: typed, leftOut = false } = edits[row.row] ?? {};
        const number = typed === undefined ? (row.fields.number ?? existing?.number) : parseJerseyNumber(typed);
        const isSame =
            existing && number !== undefined && JSON.stringify(updated(existing, row.fields, number)) === JSON.stringify(existing);
        const outcome = existing ? 'updated' : 'new';
        const problem = (typed ?? row.numberAsWritten).trim() ? 'outOfRange' : 'missing';
        return {
            ...row,
            existing,
            number,
            leftOut,
            outcome: isSame ? 'unchanged' : outcome,
            problem: number === undefined && !leftOut ? problem : undefined,
        };
    });

    // Whoever keeps a number has first claim to it, then the rows in order.
    const claims = planned.filter(
        ({ existing, number, leftOut }) => !leftOut && (!existing || existing.archived || existing.number !== number)
    );
    const worn = new Set(
        team.filter((player) => !player.archived && !claims.some(({ existing }) => existing === player)).map(({ number }) => number)
    );
    for (const claim of claims) {
        if (claim.number === undefined) continue;
        if (worn.has(claim.number)) claim.problem = 'taken';
        worn.add(claim.number);
    }
    return planned;
}

export const isToBeSaved = ({ leftOut, outcome }: PlannedPlayer): boolean => !leftOut && outcome !== 'unchanged';

/** The records to save for a plan that has no problems. */
export function importedPlayers(plan: PlannedPlayer[], teamId: string, newId: () => string): Player[] {
    return plan.filter(isToBeSaved).flatMap(({ existing, fields, number }) => {
        if (number === undefined) return [];
        return existing ? updated(existing, fields, number) : createPlayer({ ...fields, id: newId(), teamId, number });
    });
}

import deepEqual from 'fast-deep-equal';
import { createPlayer, parseJerseyNumber, type Player } from '../roster';
import { toKeyword } from './keywords';
import type { PlayerFields, PlayerRow } from './parsePlayerRow';

/** The user's changes to one row in the preview. */
export interface RowEdit {
    rawNumber?: string;
    isExcluded?: boolean;
}

export type NumberErrorCode = 'missing' | 'outOfRange' | 'duplicate';

export interface PlannedRow extends PlayerRow {
    /** The team's player with the same name. */
    existingPlayer?: Player;
    number?: number;
    isExcluded: boolean;
    action: 'create' | 'update' | 'none';
    numberError?: NumberErrorCode;
}

const toNameKey = (name: string): string => toKeyword(name) || name;

/** Matches `playerRows` to `teamPlayers` by name. Among equal names, an equal number has priority, then an active player. */
function matchExistingPlayers(playerRows: PlayerRow[], teamPlayers: readonly Player[]): Map<PlayerRow, Player> {
    const matches = new Map<PlayerRow, Player>();
    let unmatched = teamPlayers
        .map((player) => ({ player, nameKey: toNameKey(player.name) }))
        .sort((left, right) => Number(left.player.archived) - Number(right.player.archived));

    function matchRow(row: PlayerRow, isAcceptable: (player: Player) => boolean): void {
        const rowNameKey = toNameKey(row.fields.name);
        const match = unmatched.find(({ player, nameKey }) => nameKey === rowNameKey && isAcceptable(player));
        if (!match || matches.has(row)) return;
        matches.set(row, match.player);
        unmatched = unmatched.filter((candidate) => candidate !== match);
    }

    for (const row of playerRows) matchRow(row, (player) => player.number === row.fields.number);
    for (const row of playerRows) matchRow(row, () => true);
    return matches;
}

function mergeFields(player: Player, fields: PlayerFields, number: number): Player {
    const positions = fields.positions.length > 0 ? fields.positions : player.positions;
    return { ...player, ...fields, name: player.name, positions, number, archived: false };
}

function getAction(existingPlayer: Player | undefined, fields: PlayerFields, number: number | undefined): PlannedRow['action'] {
    if (!existingPlayer) return 'create';
    const isUnchanged = number !== undefined && deepEqual(mergeFields(existingPlayer, fields, number), existingPlayer);
    return isUnchanged ? 'none' : 'update';
}

function planRow(row: PlayerRow, existingPlayer: Player | undefined, edit: RowEdit = {}): PlannedRow {
    const { rawNumber = row.rawNumber, isExcluded = false } = edit;
    const number = edit.rawNumber === undefined ? (row.fields.number ?? existingPlayer?.number) : parseJerseyNumber(rawNumber);
    const action = getAction(existingPlayer, row.fields, number);
    const plannedRow: PlannedRow = { ...row, existingPlayer, number, isExcluded, action };
    if (number === undefined && !isExcluded) plannedRow.numberError = rawNumber.trim() ? 'outOfRange' : 'missing';
    return plannedRow;
}

function isRequestingNumber({ existingPlayer, number, isExcluded }: PlannedRow): boolean {
    const isKeepingNumber = existingPlayer !== undefined && !existingPlayer.archived && existingPlayer.number === number;
    return !isExcluded && !isKeepingNumber;
}

/** A player who keeps a number has priority for it, then `plannedRows` in order. */
function markDuplicateNumbers(plannedRows: PlannedRow[], teamPlayers: readonly Player[]): void {
    const requestingRows = plannedRows.filter(isRequestingNumber);
    const renumberedPlayers = new Set(requestingRows.map((row) => row.existingPlayer));
    const unaffectedPlayers = teamPlayers.filter((player) => !player.archived && !renumberedPlayers.has(player));
    const usedNumbers = new Set(unaffectedPlayers.map((player) => player.number));
    for (const row of requestingRows) {
        if (row.number === undefined) continue;
        if (usedNumbers.has(row.number)) row.numberError = 'duplicate';
        usedNumbers.add(row.number);
    }
}

/** Computes the action for each of `playerRows`. `edits` is keyed by `rowIndex`. Importing the same rows again is a no-op. */
export function planImport(playerRows: PlayerRow[], teamPlayers: readonly Player[], edits: Record<number, RowEdit>): PlannedRow[] {
    const matches = matchExistingPlayers(playerRows, teamPlayers);
    const plannedRows = playerRows.map((row) => planRow(row, matches.get(row), edits[row.rowIndex]));
    markDuplicateNumbers(plannedRows, teamPlayers);
    return plannedRows;
}

export const shouldSaveRow = ({ isExcluded, action }: PlannedRow): boolean => !isExcluded && action !== 'none';

/** Builds the records to save. `plannedRows` must have no `numberError`. */
export function buildImportedPlayers(plannedRows: PlannedRow[], teamId: string, generateId: () => string): Player[] {
    return plannedRows.filter(shouldSaveRow).flatMap(({ existingPlayer, fields, number }) => {
        if (number === undefined) return [];
        if (existingPlayer) return mergeFields(existingPlayer, fields, number);
        return createPlayer({ ...fields, id: generateId(), teamId, number });
    });
}

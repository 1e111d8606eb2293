import type { BroadcastRecord } from '../broadcast';
import type { Game, GameSummary } from '../game';
import type { Lineup } from '../lineup';
import type { Player } from '../roster';
import type { ScheduleEvent } from '../schedule';
import type { Tactic } from '../tactics';
import type { Team } from '../team';
import type { Settings } from './settings';

/** Everything that the device stores, one key a record. */
export interface Records {
    settings: Settings;
    team: Team;
    player: Player;
    lineup: Lineup;
    game: Game;
    summary: GameSummary;
    tactic: Tactic;
    event: ScheduleEvent;
    broadcast: BroadcastRecord;
}

export type RecordKind = keyof Records;
export type RecordSet = { [Kind in RecordKind]: Records[Kind][] };

export interface RecordAddress {
    kind: RecordKind;
    id: string;
}

export const emptyRecordSet = (): RecordSet => ({
    settings: [],
    team: [],
    player: [],
    lineup: [],
    game: [],
    summary: [],
    tactic: [],
    event: [],
    broadcast: [],
});

export const RECORD_KINDS = Object.keys(emptyRecordSet()) as RecordKind[];

export const recordKey = (kind: RecordKind, id: string): string => `${kind}:${id}`;

export function addressOf(key: string): RecordAddress | undefined {
    const kind = RECORD_KINDS.find((candidate) => key.startsWith(`${candidate}:`));
    return kind && { kind, id: key.slice(kind.length + 1) };
}

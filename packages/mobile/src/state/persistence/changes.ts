import type { RecordKind, Records } from '@rosinbook/shared/storage';
import type { RootState } from '../rootReducer';
import type { Change } from './repository';

function changed<Kind extends RecordKind>(
    kind: Kind,
    before: Record<string, Records[Kind]>,
    after: Record<string, Records[Kind]>
): Change<Kind>[] {
    if (before === after) return [];
    return Object.keys({ ...before, ...after })
        .filter((id) => before[id] !== after[id])
        .map((id) => ({ kind, id, record: after[id] }));
}

function changedGames({ games: before }: RootState, { games: after }: RootState): Change<'game'>[] {
    const touched = [...changed('game', before.records, after.records), ...changed('summary', before.summaries, after.summaries)];
    // A final game is usually in memory as its summary alone; it is deleted only when that is gone too.
    return touched
        .filter(({ id }) => after.records[id] || !after.summaries[id])
        .map(({ id }) => ({ kind: 'game', id, record: after.records[id] }));
}

/** What must be written to get from one state to the next. A team goes last, so a delete cut short leaves nothing unreachable. */
export function changesBetween(before: RootState, after: RootState): Change[] {
    return [
        ...changedGames(before, after),
        ...changed('lineup', before.lineups.records, after.lineups.records),
        ...changed('player', before.players.records, after.players.records),
        ...changed('tactic', before.tactics.records, after.tactics.records),
        ...changed('event', before.schedule.records, after.schedule.records),
        ...changed('broadcast', before.broadcasts.records, after.broadcasts.records),
        ...changed('settings', { app: before.settings }, { app: after.settings }),
        ...changed('team', before.teams.records, after.teams.records),
    ];
}

import { spotById, spotOf } from '../fold/battingOrder';
import { foldGame, situationBefore } from '../fold/foldGame';
import { applyPitch } from '../fold/pitchCounts';
import { currentPitcher, type Runner } from '../fold/situation';
import type { Step } from '../fold/step';
import {
    type GameEvent,
    isFieldEvent,
    isPitch,
    isPlay,
    PITCHES,
    type PitchEvent,
    type PlateResult,
    type SpotId,
} from '../model/events';
import { type Edit, editEvent, insertEvent, type JournalEvent, MAX_CORRECTED_EVENTS, type Scoresheet } from '../model/journal';
import { batterMove, hitBases, outsOn } from '../model/results';
import { type GamePlayer, otherSide } from '../model/setup';
import type { LogRow } from '../reports/playLog';
import { asEvent } from './defaultPlays';
import { changePitcher, joinGame, substitute } from './people';
import { insteadOf } from './variant';

/** The row's own events. The pitches before a runner's third out belong to a batter, not to that play. */
function eventsOf({ step, pitches }: LogRow): Step[] {
    const { event } = step;
    const ownsPitches = isPitch(event) || (isPlay(event) && event.type !== 'RUNNERS');
    return ownsPitches ? [...pitches, step].slice(-MAX_CORRECTED_EVENTS) : [step];
}

/** Where a row begins: at the first pitch of its turn. */
export const startOf = (row: LogRow): number => (eventsOf(row)[0] ?? row.step).id;

/** Where the next half begins, if it has. */
export function endOfHalf(game: Scoresheet, { step }: LogRow): number | undefined {
    const { steps } = foldGame(game);
    const last = steps.findLastIndex(
        (other) => other === step || (other.played && other.inning === step.inning && other.half === step.half)
    );
    return steps[last + 1]?.id;
}

export const deleteRow = (row: LogRow): JournalEvent => ({ type: 'DELETE', targets: eventsOf(row).map(({ id }) => id) });

/** Between a hit and an error the ruling changes, not where anyone ended up. Otherwise the runners make the usual moves. */
export function changeResult({ id, before, play }: Step, type: PlateResult): JournalEvent | undefined {
    if (!play) return undefined;
    const usual = insteadOf(before, play, type);
    const reached = batterMove(play)?.to;
    const isRuling = type === 'E' ? hitBases(play) > 0 : play.type === 'E' && hitBases(usual) === reached;
    const wasSafeChoice = play.type === 'FC' && outsOn(play) === 0 && (type === 'E' || hitBases(usual) === reached);
    const moves =
        isRuling || wasSafeChoice ? play.moves.map(({ runner, from, to, out }) => ({ runner, from, to, out })) : usual.moves;
    return editEvent(id, asEvent({ ...usual, moves }));
}

/** The step's event with one runner known by another spot, if it names him. */
function renameRunner({ event, before }: Step, runner: Runner, spot: SpotId): GameEvent | undefined {
    if (event.type === 'COURTESY' && event.spot === runner.spot) return { ...event, spot };
    if (event.type === 'SET' && event.runners) {
        return { ...event, runners: event.runners.map((other) => (other.spot === runner.spot ? { ...other, spot } : other)) };
    }
    if (!isPlay(event)) return undefined;
    const isOnTwice = before.runners.some((other) => other !== runner && other.spot === runner.spot);
    const own = event.moves.find((move) => move.runner === runner.spot && (!isOnTwice || move.from === runner.base));
    return own && { ...event, moves: event.moves.map((move) => (move === own ? { ...move, runner: spot } : move)) };
}

/** Whatever the batter went on to do on the bases goes with the turn. Events older than an inserted turn never meant him. */
function handOverTrip(game: Scoresheet, turnId: number, spot: SpotId): Edit[] {
    return foldGame(game).steps.flatMap((step) => {
        const runner = step.before.runners.find(({ trip }) => trip === String(turnId));
        const event = runner && step.played && step.id > turnId && renameRunner(step, runner, spot);
        return event ? [{ target: step.id, event }] : [];
    });
}

/** Someone in the order takes this one turn. Anyone else is entered as a pinch hitter, and keeps the spot. */
export function correctBatter(game: Scoresheet, row: LogRow, player: GamePlayer): JournalEvent | undefined {
    const { id, event, before, play } = row.step;
    if (!play || !isPlay(event)) return undefined;
    const team = before[play.side];
    const [own, batted] = [spotOf(team, player.id), spotById(team, play.spot)];
    if (!own) return batted && insertEvent(startOf(row), substitute(before, play.side, batted, player));
    const turn = { target: id, event: asEvent({ ...event, batterId: player.id, spot: own.id }) };
    return { type: 'EDIT', edits: [turn, ...handOverTrip(game, id, own.id)].slice(0, MAX_CORRECTED_EVENTS) };
}

/** Charges this row and its pitches, and nothing else, to another pitcher. */
export function correctPitcher(row: LogRow, playerId: string): JournalEvent {
    const edits = eventsOf(row).flatMap(({ id, event, before }) => {
        const pitcherId = playerId === currentPitcher(before) ? undefined : playerId;
        return isFieldEvent(event) ? [{ target: id, event: { ...event, pitcherId } }] : [];
    });
    return { type: 'EDIT', edits };
}

/** Enters a pitching change that the scorer missed, before this row. */
export function missedPitchingChange(game: Scoresheet, row: LogRow, player: GamePlayer): JournalEvent {
    const start = startOf(row);
    return insertEvent(start, changePitcher(situationBefore(game, start), otherSide(row.step.before.batting), player));
}

/** Adds `player` to the batting order before `row`, for an arrival that was entered too late. */
export function insertArrivalBefore(row: LogRow, player: GamePlayer): JournalEvent {
    const { before } = row.step;
    return insertEvent(startOf(row), joinGame(before, before.batting, player, true));
}

/** The pitches that still fit before this row's own. */
export function missedPitches({ step }: LogRow): { type: PitchEvent['type']; event: JournalEvent }[] {
    return PITCHES.map((type) => ({
        type,
        side: step.before.batting,
        pitcherId: isFieldEvent(step.event) ? step.event.pitcherId : undefined,
    }))
        .filter((pitch) => !applyPitch(step.before, pitch, step.pitcherId).misfit)
        .map((pitch) => ({ type: pitch.type, event: insertEvent(step.id, pitch) }));
}

/** Clears a row's mark by agreeing with how it now reads. Undefined when there is no such reading. */
export function acceptRow(game: Scoresheet, row: LogRow): JournalEvent | undefined {
    const { id, play, before, misfit } = row.step;
    if (row.misfit === 'halfUnfinished') return insertEvent(endOfHalf(game, row), { type: 'END_HALF', side: before.batting });
    const isAboutMoves = misfit !== undefined && misfit !== 'notInOrder' && misfit !== 'batterOnBase';
    return play && isAboutMoves ? editEvent(id, asEvent(play)) : undefined;
}

import { FIELD_POSITIONS, type FieldPosition } from '../../roster';
import { type Fold, foldGame, perFold } from '../fold/foldGame';
import { playerFrom, type Step } from '../fold/step';
import { type GameEvent, isPitch, type Move, type PlayEvent, type RunEvent, UNKNOWN_FIELDER } from '../model/events';
import { editEvent, type JournalEvent, type Scoresheet } from '../model/journal';
import { isOutBeforeFirst } from '../model/results';
import { UNASSIGNED } from '../model/setup';
import { earnedByRule } from '../reports/earnedRuns';
import { asEvent, everyoneAdvances, runnersPlay } from './defaultPlays';
import { chooseDestination, type Destination, destinationOf } from './moveRunner';
import { type MarkId, marksOf, overruled } from './runnerMarks';
import { type VariantId, variantsOf } from './variants';

const DESTINATIONS = [
    ['first', 1],
    ['second', 2],
    ['third', 3],
    ['home', 4],
    ['out', 'out'],
] as const satisfies [string, Destination][];

export type BaseId = (typeof DESTINATIONS)[number][0];

/** A chip, labelled `plays.choices.<id>`. Tapping it records `event`. */
export interface Choice<Id extends string = VariantId | BaseId | MarkId> {
    id: Id;
    selected: boolean;
    event: JournalEvent;
}

export interface RunnerRow {
    playerId: string;
    /** The base before the play; 0 for the batter. */
    from: number;
    /** Exactly one is selected, and tapping that one changes nothing. */
    bases: Choice<BaseId>[];
    /** Switches. */
    marks: Choice<MarkId>[];
}

export interface PlayPanel {
    step: Step;
    /** Switches. */
    variants: Choice<VariantId | MarkId>[];
    /** Lead runner first. The batter comes last, unless he has nowhere else to be. */
    runners: RunnerRow[];
    /** A row for each error on the play. */
    fielders: Choice<FieldPosition>[][];
}

type Amend = (event: GameEvent) => JournalEvent;

function pitchChoices({ event, after }: Step): Choice<VariantId>[] {
    if (event.type === 'FOUL') {
        return [{ id: 'withError', selected: false, event: asEvent({ ...runnersPlay(after), errors: [UNKNOWN_FIELDER] }) }];
    }
    if (after.runners.length === 0) return [];
    return (['wildPitch', 'passedBall'] as const).map((cause) => ({
        id: cause,
        selected: false,
        event: asEvent(everyoneAdvances(after, { cause })),
    }));
}

function addedRunChoices({ before }: Step, event: RunEvent, byRule: boolean, amend: Amend): Choice<MarkId>[] {
    const earned = event.earned ?? byRule;
    const choices: Choice<MarkId>[] = [
        { id: 'rbi', selected: Boolean(event.rbi), event: amend({ ...event, rbi: !event.rbi || undefined }) },
        { id: 'earned', selected: earned, event: amend({ ...event, earned: overruled(!earned, byRule) }) },
    ];
    return before.lastBatterId !== undefined || event.rbi ? choices : choices.slice(1);
}

function runnerRow(step: Step, play: PlayEvent, move: Move, earned: boolean, amend: Amend): RunnerRow {
    const bases = DESTINATIONS.flatMap(([id, destination]) => {
        const selected = destinationOf(move) === destination;
        const moved = play.type === 'HR' && !selected ? undefined : chooseDestination(step.before, play, move.from, destination);
        return moved ? [{ id, selected, event: amend(asEvent(moved)) }] : [];
    });
    const marks = marksOf(step.before, play, move, earned).map(({ id, selected, play: marked }) => ({
        id,
        selected,
        event: amend(asEvent(marked)),
    }));
    return { playerId: playerFrom(step, move.from) ?? UNASSIGNED, from: move.from, bases, marks };
}

function fielderRows(play: PlayEvent, amend: Amend): Choice<FieldPosition>[][] {
    const { errors = [] } = play;
    return errors.map((charged, index) =>
        FIELD_POSITIONS.map((id) => {
            const fielder = charged === id ? UNKNOWN_FIELDER : id;
            const event = asEvent({ ...play, errors: errors.map((other, at) => (at === index ? fielder : other)) });
            return { id, selected: charged === id, event: amend(event) };
        })
    );
}

function panelOf({ steps, now }: Fold, step: Step, amend: Amend): PlayPanel {
    const { play, event } = step;
    const empty = { step, variants: [], runners: [], fielders: [] };
    const isSameHalf = (other: Step): boolean => other.played && other.inning === step.inning && other.half === step.half;
    const earned = earnedByRule(step.runs.length > 0 ? steps.filter(isSameHalf) : [], now.rules.earnedRuns);
    if (event.type === 'RUN' && step.played) {
        const byRule = step.runs.some((run) => earned.has(run));
        return { ...empty, variants: addedRunChoices(step, event, byRule, amend) };
    }
    if (!play) return empty;
    const isEarned = (move: Move): boolean => step.runs.some((run) => run.base === move.from && earned.has(run));
    return {
        step,
        variants: variantsOf(step.before, play).map(({ id, selected, play: variant }) => ({
            id,
            selected,
            event: amend(asEvent(variant)),
        })),
        runners: play.moves
            .filter((move) => !isOutBeforeFirst(play, move))
            .map((move) => runnerRow(step, play, move, isEarned(move), amend)),
        fielders: fielderRows(play, amend),
    };
}

const latest = perFold((fold): { panel?: PlayPanel } => {
    const step = fold.steps.at(-1);
    if (!step) return {};
    const panel = panelOf(fold, step, (event) => ({ type: 'AMEND', target: step.id, event }));
    return { panel: step.played && isPitch(step.event) ? { ...panel, variants: pitchChoices(step) } : panel };
});

/** How the latest event can be adjusted. One Undo takes back the event with its adjustments. */
export const lastPlayPanel = (game: Scoresheet): PlayPanel | undefined => latest(game).panel;

/** How any event can be corrected. Each correction is undone by itself. */
export function playPanel(game: Scoresheet, stepId: number): PlayPanel | undefined {
    const fold = foldGame(game);
    const step = fold.steps.find(({ id }) => id === stepId);
    return step && panelOf(fold, step, (event) => editEvent(stepId, event));
}

import { foldGame, inningsInField, getPresentRoster, type Game, type Step } from '../game';
import type { Slots } from '../lineup';
import type { Player } from '../roster';
import { filterInning, getAssignments, isSameDefense, resizeInnings, type Rotation } from './rotation';

const isDefensivePlay = ({ played, before }: Step): boolean => played && before.batting === 'them';

/** The inning in which we are fielding, or will field next. */
function getFieldingInningNumber(game: Game): number {
    const { inning, half, batting } = foldGame(game).now;
    return batting === 'us' && half === 'bottom' ? inning + 1 : inning;
}

/** The steps that changed our defense after its last play. */
function getPendingDefenseChanges(game: Game): Step[] {
    const { steps } = foldGame(game);
    return steps
        .slice(steps.findLastIndex(isDefensivePlay) + 1)
        .filter(({ before, after }) => !isSameDefense(before.us.field, after.us.field));
}

/** Whether the defense for the current or next fielding inning is decided: it is the first, has begun, or its plan was applied. */
export function isDefenseSet(game: Game): boolean {
    const { batting, begun } = foldGame(game).now;
    const inningNumber = getFieldingInningNumber(game);
    if (inningNumber === 1 || (batting === 'them' && begun)) return true;
    const inning = game.plan?.innings[inningNumber - 1];
    return inning !== undefined && getPendingDefenseChanges(game).some(({ after }) => isSameDefense(after.us.field, inning.slots));
}

/** Our defense in the inning before the first planned one, without any change made between innings. */
export function getLastPlayedDefense(game: Game): Slots {
    const [firstChange] = isDefenseSet(game) ? [] : getPendingDefenseChanges(game);
    return (firstChange?.before ?? foldGame(game).now).us.field;
}

/** The reliever whom the coach brought in between innings, before applying the plan. */
export function getPendingRelieverId(game: Game): string | undefined {
    const pitcherId = foldGame(game).now.us.field.P;
    return pitcherId === getLastPlayedDefense(game).P ? undefined : pitcherId;
}

/** The players present, in batting order. Those who do not bat come last. */
function getGamePlayers(game: Game, roster: readonly Player[]): Player[] {
    const { us } = foldGame(game).now;
    const orderedIds = [...us.order.map(({ playerId }) => playerId), ...us.players.map(({ id }) => id)];
    return getPresentRoster(game, roster).sort((first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id));
}

/** The innings as they were really played, followed by the plan for the remaining ones. */
export function getGameRotation(game: Game, roster: readonly Player[]): Rotation {
    const { now, steps } = foldGame(game);
    const players = getGamePlayers(game, roster);
    const playedInnings = Array.from(
        { length: getFieldingInningNumber(game) - 1 },
        (_, index) => inningsInField(game).find(({ inning }) => inning === index + 1)?.places ?? {}
    );
    if (isDefenseSet(game)) playedInnings.push(getAssignments(now.us.field, players));

    const remainingInnings = resizeInnings(game.plan?.innings ?? [], now.rules.innings).slice(playedInnings.length);
    const pitcherId = now.us.field.P;
    const usedPitcherIds = new Set(steps.filter(isDefensivePlay).map((step) => step.pitcherId));
    return {
        players,
        playedInnings,
        plannedInnings: remainingInnings.map((inning) => filterInning(inning, players)),
        pitcherId,
        relievedPitcherIds: [...usedPitcherIds].filter((id) => id !== pitcherId),
    };
}

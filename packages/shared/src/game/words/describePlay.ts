import type { Translate } from '../../i18n';
import { spotById } from '../fold/battingOrder';
import { pitchesNeeded } from '../fold/pitchCounts';
import { playerFrom, type Step } from '../fold/step';
import { HOME, type Move, PLATE, type PlayEvent, UNKNOWN_FIELDER } from '../model/events';
import { batterMove, errorsOn, hitBases, outsOn } from '../model/results';
import { UNASSIGNED } from '../model/setup';
import type { NameOf } from './playerNames';

const BAGS = ['first', 'second', 'third'] as const;

type Bag = (typeof BAGS)[number];

export const bagName = (base: number): Bag => BAGS[base - 1] ?? 'first';
const baseName = (base: number): Bag | 'home' => (base === HOME ? 'home' : bagName(base));

function resultSentence(play: PlayEvent, name: string, t: Translate): string[] {
    if (play.type === 'RUNNERS') return [];
    if (play.type === 'K' && !batterMove(play)?.out) return [t('plays.results.droppedThirdStrike', { name })];
    if (play.type !== 'OUT') return [t(`plays.results.${play.type}`, { name })];
    if (outsOn(play) > 1) return [t(outsOn(play) === 2 ? 'plays.results.doublePlay' : 'plays.results.triplePlay', { name })];
    return [t(`plays.results.${play.batted ?? 'OUT'}`, { name })];
}

function moveSentences(play: PlayEvent, move: Move, name: string, t: Translate): string[] {
    const { from, to, out, as, onError } = move;
    if (from === PLATE && to <= (out ? 1 : hitBases(play) || 1)) return [];
    const stolen = as === 'steal' ? [t(`plays.stealsFrom.${bagName(from)}`, { name })] : [];
    if (as === 'caughtStealing' || as === 'pickoff') return [t(out ? `plays.${as}` : 'plays.safeOnThrow', { name })];
    if (out) return [...stolen, to === from ? t('plays.runnerOut', { name }) : t(`plays.outAt.${baseName(to)}`, { name })];
    if (to === from + stolen.length) return stolen;
    return [...stolen, t(`plays.${onError ? 'onErrorTo' : 'advancesTo'}.${baseName(to)}`, { name })];
}

function errorSentences(play: PlayEvent, t: Translate): string[] {
    const isToldAlready = errorsOn(play) === 1 && (play.type === 'E' || play.moves.some((move) => move.onError));
    if (play.type === 'CI') return [];
    return (play.errors ?? []).flatMap((fielder) => {
        if (fielder !== UNKNOWN_FIELDER) return [t(`plays.errorBy.${fielder}`)];
        return isToldAlready ? [] : [t('plays.errorBy.unknown')];
    });
}

/** The play in whole sentences, the main one first. */
export function playSentences(step: Step, play: PlayEvent, t: Translate, nameOf: NameOf): string[] {
    // A play that does not count has no runners, only the spots that it names.
    const moverOf = ({ from, runner }: Move): string | undefined =>
        step.play || from === PLATE
            ? (playerFrom(step, from) ?? play.batterId)
            : spotById(step.before[play.side], runner)?.playerId;
    const sentences = [
        ...resultSentence(play, nameOf(play.batterId ?? UNASSIGNED), t),
        ...(play.cause ? [t(`plays.causes.${play.cause}`)] : []),
        ...play.moves.flatMap((move) => moveSentences(play, move, nameOf(moverOf(move) ?? UNASSIGNED), t)),
        ...errorSentences(play, t),
        ...(play.sacrifice ? [t('plays.sacrifice')] : []),
    ];
    if (sentences.length === 0) return [t('plays.runnersHold')];
    if (!step.played) return sentences;
    if (outsOn(play) > 0) return [...sentences, t('plays.outs', { count: step.outsAfter })];
    const followed = step.before.turn.pitches;
    const isBare = sentences.length === 1 && play.type !== 'RUNNERS' && followed > 0;
    return isBare ? [...sentences, t('plays.pitches', { count: followed + pitchesNeeded(step.before, play) })] : sentences;
}

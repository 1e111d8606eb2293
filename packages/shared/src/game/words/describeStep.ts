import type { Translate } from '../../i18n';
import { currentBatter, spotById } from '../fold/battingOrder';
import type { Step } from '../fold/step';
import { isPeopleEvent, isPitch, isPlay, type PlayEvent, type SetEvent, type SpotId } from '../model/events';
import { errorsOn, hitBases, isAward, outsOn, scores } from '../model/results';
import { UNASSIGNED } from '../model/setup';
import { peopleSentences } from './describePeople';
import { bagName, playSentences } from './describePlay';
import type { NameOf } from './playerNames';

/** `onBase` is a walk or a runner's advance; `note` is anything that is not a play. */
export type PlayTone = 'hit' | 'out' | 'error' | 'onBase' | 'note';

interface StepWords {
    /** A few characters, such as "2B". */
    badge: string;
    tone: PlayTone;
    /** "Ortiz singles." */
    title: string;
    /** "Okafor scores. Kim to second." May be empty. */
    detail: string;
}

function toneOf(play: PlayEvent): PlayTone {
    if (hitBases(play) > 0) return 'hit';
    if (isAward(play)) return 'onBase';
    if (play.type === 'E' || (play.type === 'RUNNERS' && errorsOn(play) > 0)) return 'error';
    return outsOn(play) > 0 || play.type === 'K' ? 'out' : 'onBase';
}

function playBadge(play: PlayEvent, t: Translate): string {
    if (play.type !== 'RUNNERS') return t(`plays.badges.${play.type}`);
    const reason = play.cause ?? play.moves.find((move) => move.as)?.as;
    if (reason) return t(`plays.badges.${reason}`);
    if (errorsOn(play) > 0) return t('plays.badges.E');
    if (outsOn(play) > 0) return t('plays.badges.OUT');
    return t(play.moves.some(scores) ? 'plays.badges.RUN' : 'plays.badges.advance');
}

function markOf({ event, play, after }: Step, t: Translate): Pick<StepWords, 'badge' | 'tone'> {
    if (isPlay(event)) return { badge: playBadge(play ?? event, t), tone: toneOf(play ?? event) };
    if (isPitch(event)) return { badge: `${after.balls}-${after.strikes}`, tone: 'note' };
    if (event.type === 'RUN') return { badge: t('plays.badges.RUN'), tone: 'onBase' };
    if (event.type === 'AUTO_OUT') return { badge: t('plays.badges.OUT'), tone: 'out' };
    const isChange = event.type === 'COURTESY' || (isPeopleEvent(event) && event.type !== 'PITCH_TOTAL');
    return { badge: isChange ? t('plays.badges.SUB') : '•', tone: 'note' };
}

function catchUpSentences({ before }: Step, event: SetEvent, t: Translate, holderOf: (spot: SpotId) => string): string[] {
    const { balls = before.balls, strikes = before.strikes, outs, runners, batter } = event;
    return [
        t('plays.caughtUp'),
        ...(outs === undefined ? [] : [t('plays.outs', { count: outs })]),
        ...(runners?.length === 0 ? [t('plays.basesEmpty')] : []),
        ...(runners ?? []).map(({ base, spot }) => t(`plays.standsOn.${bagName(base)}`, { name: holderOf(spot) })),
        ...(batter === undefined ? [] : [t('plays.atBat', { name: holderOf(batter) })]),
        ...(event.balls === undefined && event.strikes === undefined ? [] : [t('plays.count', { balls, strikes })]),
    ];
}

function sentencesOf(step: Step, t: Translate, nameOf: NameOf): string[] {
    const { event, before, after } = step;
    if (event.type === 'RULES' || event.type === 'SIDES') return [t(`plays.events.${event.type}`)];
    if (isPlay(event)) return playSentences(step, step.play ?? event, t, nameOf);
    if (isPeopleEvent(event)) return peopleSentences(step, event, t, nameOf);
    if (isPitch(event)) {
        const count = { name: nameOf(currentBatter(after)?.playerId ?? UNASSIGNED), balls: after.balls, strikes: after.strikes };
        return [t(`plays.events.${event.type}`), ...(step.played ? [t('plays.countTo', count)] : [])];
    }
    const holderOf = (spot: SpotId): string => nameOf(spotById(before[event.side], spot)?.playerId ?? spot);
    switch (event.type) {
        case 'SET':
            return catchUpSentences(step, event, t, holderOf);
        case 'PLACE':
            return [t('plays.events.PLACE'), t(`plays.standsOn.${bagName(event.base)}`, { name: holderOf(event.spot) })];
        case 'COURTESY':
            return [t('plays.people.courtesy', { name: nameOf(event.playerId), other: holderOf(event.spot) })];
        case 'AUTO_OUT':
            return [t('plays.automaticOut', { name: holderOf(event.spot) }), t('plays.outs', { count: step.outsAfter })];
        default:
            return [t(`plays.events.${event.type}`)];
    }
}

/** Any event in words, for the last-play panel, the log and the spectator's page. */
export function describeStep(step: Step, t: Translate, nameOf: NameOf): StepWords {
    // A sentence can end in a name that has its own period, such as "Rafa S."
    const [title = '', ...rest] = sentencesOf(step, t, nameOf).map((sentence) => sentence.replace(/\.\.$/, '.'));
    return { ...markOf(step, t), title, detail: rest.join(' ') };
}

import type { Translate } from '../../i18n';
import { POSITIONS } from '../../roster';
import { currentBatter, spotById, spotOf } from '../fold/battingOrder';
import type { Step } from '../fold/step';
import type { PeopleEvent, SubEvent } from '../model/events';
import type { NameOf } from './playerNames';

function substitutionSentences({ before }: Step, event: SubEvent, t: Translate, nameOf: NameOf): string[] {
    const { side, spots = [], field = {}, formation } = event;
    const atBat = before.batting === side;
    const entries = spots.map(({ spot, playerId }) => {
        const replaced = spotById(before[side], spot)?.playerId;
        if (!replaced) return t('plays.people.joinsOrder', { name: nameOf(playerId) });
        const names = { name: nameOf(playerId), other: nameOf(replaced) };
        if (atBat && before.runners.some((runner) => runner.playerId === replaced)) return t('plays.people.runsFor', names);
        return t(atBat && currentBatter(before)?.id === spot ? 'plays.people.batsFor' : 'plays.people.replaces', names);
    });
    const positions = POSITIONS.flatMap((position) => {
        const playerId = field[position];
        return playerId ? [t(`plays.takesPosition.${position}`, { name: nameOf(playerId) })] : [];
    });
    const sentences = [
        ...(atBat ? [...entries, ...positions] : [...positions, ...entries]),
        ...(formation ? [t(`plays.formations.${formation}`)] : []),
    ];
    return sentences.length > 0 ? sentences : [t('plays.people.lineupUpdated')];
}

export function peopleSentences(step: Step, event: PeopleEvent, t: Translate, nameOf: NameOf): string[] {
    if (event.type === 'SUB') return substitutionSentences(step, event, t, nameOf);
    if (event.type === 'ORDER') return [t('plays.people.orderUpdated'), t('plays.people.batters', { count: event.order.length })];
    const name = nameOf(event.playerId);
    switch (event.type) {
        case 'JOIN':
            return [
                t(spotOf(step.after[event.side], event.playerId) ? 'plays.people.joinsOrder' : 'plays.people.arrives', { name }),
            ];
        case 'LEAVE':
            return [t('plays.people.leaves', { name }), ...(event.out ? [t('plays.people.spotIsOut')] : [])];
        case 'PITCH_TOTAL':
            return [t('plays.people.pitchTotal', { name, total: event.total })];
    }
}

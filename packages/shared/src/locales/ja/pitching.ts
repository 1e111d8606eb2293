import type { Translation } from '../../i18n';
import type { pitching as english } from '../en/pitching';

export const pitching: Translation<typeof english> = {
    count: {
        exact_other: '{{count}}球',
        atLeast_other: '{{count}}球以上',
    },
    inGame: {
        exact: '{{pitches}} / {{limit}}球',
        atLeast: '{{pitches}}球以上 / {{limit}}球',
    },
    inDay: {
        exact: '本日 {{pitches}} / {{limit}}球',
        atLeast: '本日 {{pitches}}球以上 / {{limit}}球',
    },
    card: {
        rest_other: '休養{{count}}日',
        noRest: '休養不要',
        left_other: '残り{{count}}球 · {{rest}}',
        dailyMaximum: '上限到達 · {{rest}}',
        over: '上限超過 · {{rest}}',
        resting: '本日は休養日',
        thirdDay: '3日連続の登板',
        caught: '捕手イニング超過',
    },
    marks: {
        resting: '休養中 · {{day}}から登板可',
        thirdDay: '2日連続登板 · {{day}}から登板可',
        caught: '捕手で{{innings}}イニング以上：本日は登板不可',
        pitched: '{{pitches}}球以上投球：本日は捕手不可',
        dailyMaximum: '1日の上限に到達',
    },
};

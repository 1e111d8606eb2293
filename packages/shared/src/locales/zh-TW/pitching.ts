import type { Translation } from '../../i18n';
import type { pitching as english } from '../en/pitching';

export const pitching: Translation<typeof english> = {
    count: {
        exact_other: '{{count}} 球',
        atLeast_other: '至少 {{count}} 球',
    },
    inGame: {
        exact: '{{pitches}} / {{limit}} 球',
        atLeast: '至少 {{pitches}} / {{limit}} 球',
    },
    inDay: {
        exact: '今日 {{pitches}} / {{limit}} 球',
        atLeast: '今日至少 {{pitches}} / {{limit}} 球',
    },
    card: {
        rest_other: '休息 {{count}} 天',
        noRest: '不需休息',
        left_other: '剩 {{count}} 球 · {{rest}}',
        dailyMaximum: '已達上限 · {{rest}}',
        over: '超過上限 · {{rest}}',
        resting: '今天應該休息',
        thirdDay: '連續第三天投球',
        caught: '蹲捕局數過多',
    },
    marks: {
        resting: '休息中 · {{day}} 起可投球',
        thirdDay: '已連投兩天 · {{day}} 起可投球',
        caught: '蹲捕 {{innings}} 局以上：今天不可投球',
        pitched: '投了 {{pitches}} 球以上：今天不可蹲捕',
        dailyMaximum: '已達單日上限',
    },
};

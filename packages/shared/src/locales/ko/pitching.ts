import type { Translation } from '../../i18n';
import type { pitching as english } from '../en/pitching';

export const pitching: Translation<typeof english> = {
    count: {
        exact_other: '{{count}}구',
        atLeast_other: '최소 {{count}}구',
    },
    inGame: {
        exact: '{{pitches}} / {{limit}}구',
        atLeast: '최소 {{pitches}} / {{limit}}구',
    },
    inDay: {
        exact: '오늘 {{pitches}} / {{limit}}구',
        atLeast: '오늘 최소 {{pitches}} / {{limit}}구',
    },
    card: {
        rest_other: '휴식 {{count}}일',
        noRest: '휴식 필요 없음',
        left_other: '{{count}}구 남음 · {{rest}}',
        dailyMaximum: '한도 도달 · {{rest}}',
        over: '한도 초과 · {{rest}}',
        resting: '오늘은 휴식일',
        thirdDay: '3일 연속 등판',
        caught: '포수 이닝 초과',
    },
    marks: {
        resting: '휴식 중 · {{day}}부터 등판 가능',
        thirdDay: '이틀 연속 등판 · {{day}}부터 등판 가능',
        caught: '포수로 {{innings}}이닝 이상 출전: 오늘 등판 불가',
        pitched: '{{pitches}}구 이상 투구: 오늘 포수 불가',
        dailyMaximum: '하루 한도 도달',
    },
};

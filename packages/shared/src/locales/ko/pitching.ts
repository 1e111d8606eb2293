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
        unsure: '투구수 확인 필요',
        restAtLeast: '휴식 {{count}}일 이상',
    },
    marks: {
        resting: '휴식 중 · {{day}}부터 등판 가능',
        thirdDay: '이틀 연속 등판 · {{day}}부터 등판 가능',
        caught: '포수로 {{innings}}이닝 이상 출전: 오늘 등판 불가',
        pitched: '{{pitches}}구 이상 투구: 오늘 포수 불가',
        dailyMaximum: '하루 한도 도달',
    },
    errors: {
        limit: '1부터 200까지의 숫자를 입력하세요.',
        total: '0부터 999까지의 숫자를 입력하세요.',
    },
    fields: {
        limit: '최대 투구수',
        total: '이 경기 투구수',
    },
    limits: {
        title: '투구수와 휴식',
        ageGroup: '연령대',
        ages: '{{ages}}세',
        off: '끄기',
        hint: '투수마다 한도와 휴식일을 보여 줍니다. 경고만 하고 막지는 않습니다.',
        checkLeague: '리그마다 규정이 다릅니다. 소속 리그의 규정과 비교하고, 다르면 눌러서 바꾸세요.',
        figures: '하루 투구수',
        dailyMaximum: '하루 한도',
        upTo: '{{pitches}}구까지',
        reset: '{{ages}}세 기본값으로 되돌리기',
        replaced: '직접 입력한 값이 바뀌었습니다',
        from: '{{pitches}}구 이상',
    },
    noThirdDay: {
        title: '3일 연속 등판 금지',
        detail: '이틀 연속 던지면 투구수와 관계없이 하루 쉽니다.',
    },
    finishBatter: {
        title: '상대 중인 타자까지 허용',
        detail: '리틀리그처럼 마지막 타자에게 던진 초구를 기준으로 휴식일을 정합니다.',
    },
    protectCatchers: {
        title: '포수 보호',
        detail: '같은 날 {{pitches}}구 이상 던지면 포수를, {{innings}}이닝 이상 포수를 보면 투수를 할 수 없습니다.',
    },
    after: {
        title: '경기 후 휴식',
        backOn: '{{day}}부터 등판 가능',
        notBefore: '빨라도 {{day}}부터 등판 가능',
    },
};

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
        unsure: '請確認投球數',
        restAtLeast: '至少休息 {{count}} 天',
    },
    marks: {
        resting: '休息中 · {{day}} 起可投球',
        thirdDay: '已連投兩天 · {{day}} 起可投球',
        caught: '蹲捕 {{innings}} 局以上：今天不可投球',
        pitched: '投了 {{pitches}} 球以上：今天不可蹲捕',
        dailyMaximum: '已達單日上限',
    },
    errors: {
        limit: '請輸入 1 到 200 的數字。',
        total: '請輸入 0 到 999 的數字。',
    },
    fields: {
        limit: '最多投球數',
        total: '本場投球數',
    },
    limits: {
        title: '投球數與休息',
        ageGroup: '年齡組',
        ages: '{{ages}} 歲',
        off: '關閉',
        hint: '顯示每位投手的上限與休息天數。只會提醒，不會阻擋。',
        checkLeague: '各聯盟規定不同。請對照所屬聯盟的規則，點一下即可修改。',
        figures: '單日投球數',
        dailyMaximum: '單日上限',
        upTo: '最多 {{pitches}} 球',
        reset: '還原為 {{ages}} 歲的預設值',
        replaced: '已取代你自訂的數字',
        from: '{{pitches}} 球以上',
    },
    noThirdDay: {
        title: '不可連投三天',
        detail: '連投兩天後，不論投球數都要休息一天。',
    },
    finishBatter: {
        title: '可投完該打席',
        detail: '比照世界少棒聯盟，以對最後一位打者的第一球計算休息天數。',
    },
    protectCatchers: {
        title: '保護捕手',
        detail: '當天投滿 {{pitches}} 球不可蹲捕，蹲捕滿 {{innings}} 局不可投球。',
    },
    after: {
        title: '賽後休息',
        backOn: '{{day}} 起可再投球',
        notBefore: '最快 {{day}} 才能再投球',
    },
};

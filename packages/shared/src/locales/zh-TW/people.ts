import type { Translation } from '../../i18n';
import type { people as english } from '../en/people';

export const people: Translation<typeof english> = {
    title: '換人',
    pitcher: {
        us: '更換我方投手',
        them: '更換對方投手',
        bringIn: '換上',
        newPitcher: '新投手',
    },
    pitchCounts: {
        title: '修正投球數',
        correct: '修正',
        correctFor: '修正 {{name}} 的投球數',
    },
    spot: {
        pinchHit: '替 {{name}} 代打',
        replace: '換下 {{name}}',
        newBatter: '新的代打',
        reentry: '再上場',
        nobody: '沒有可替換的球員：所有人都已在打序中或在壘上。',
        otherBatter: '輪到其他打者',
        otherBatterHint: '棒次會從你選的打者繼續。',
    },
    runner: {
        title: '替 {{name}} 代跑',
        kind: '代跑類型',
        pinch: {
            title: '代跑',
            detail: '取代 {{name}} 上場。',
        },
        courtesy: {
            title: '臨時代跑',
            detail: '臨時代跑只負責跑壘，{{name}} 仍留在比賽中。',
        },
        newRunner: '新跑者',
        lastOut: '上一位出局的打者',
    },
    defense: {
        title: '守備位置與佈陣',
        open: '空缺：{{positions}}',
    },
    order: {
        title: '我方打序',
        detail: '替換、再上場或調整順序',
        hint: '點選要換下的球員。',
        left: '已離場',
        reorder: '調整順序',
        earlier: '將 {{name}} 上移',
        later: '將 {{name}} 下移',
    },
    arrival: {
        title: '晚到的球員',
        place: '加入的位置',
        order: '排在最後一棒',
        bench: '板凳待命',
        returns: '回到原本的棒次',
        newcomer: '不在名單上的球員',
        joinsRoster: '也會加入名單，以保留今天的數據。',
    },
    leave: {
        title: '球員提前離場',
        named: '{{name}} 離場',
        question: '輪到這個棒次時怎麼處理？',
        skip: '直接跳過，不算出局',
        out: '每次都算一個出局',
        giveTo: '或由誰接替',
    },
    opponent: {
        title: '對方打序',
        batters: '打者人數',
        batterCount_other: '{{count}} 位打者',
        optional: '背號與姓名都可以不填。',
        identify: '{{name}} 的背號與姓名',
        remove: '移除第 {{slot}} 棒',
        append: '新增第 {{slot}} 棒',
        appendDetail: '對方的打序較長，現在輪到這位打者。',
    },
};

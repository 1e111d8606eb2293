import type { Translation } from '../../i18n';
import type { innings as english } from '../en/innings';

export const innings: Translation<typeof english> = {
    title: '各局守備表',
    open: '安排各局',
    inning: '局',
    inningNumber: '第 {{number}} 局',
    fill: '自動排滿各局',
    tryAnother: '換一種排法',
    replan: '重新安排',
    remove: '移除守備表',
    empty: {
        title: '人人都有公平的上場機會',
        message: '點一下就能輪換板凳與守備位置，第一局與鎖定的安排不變。',
        orderNotice: '守備表會把打序改為「全員」，輪換守備不會影響棒次。',
    },
    orderSwitched: '打序已改為「全員」。',
    paused: '各局守備表已暫停，打序改回「全員」即可恢復。',
    fair: '對每個人都公平，所有規則都符合。',
    allPlayed: '已經沒有可安排的局數。',
    noAlternative: '受鎖定與禁排守位限制，沒有其他排法。',
    noFairerPlan: '以目前的球員、鎖定與第一局安排，找不到更公平的排法。',
    zoneShort: {
        infield: '內',
        outfield: '外',
        bench: '休',
    },
    legend: '內：內野（含投手與捕手），外：外野，休：板凳。點選球員可更改或鎖定。',
    rules: {
        barredPosition: '被排在禁排守位',
        restingPitcher: '休息期間仍登板',
        ineligibleCatcher: '投球數過多仍擔任捕手',
        returnToMound: '退場後再度登板',
        openPosition: '有守備位置空缺',
        unevenBench: '比其他人先再坐板凳',
        consecutiveBench: '連續兩局坐板凳',
        noInfieldInning: '前四局沒有守過內野',
        seasonBench: '本季坐得較多，今天也較多',
        batteryOutOfPosition: '擔任非慣守的投手或捕手',
    },
    sheet: {
        position: '守備位置',
        lock: '鎖定這一局',
        lockToEnd: '維持到最後一局',
        unlockAll: '解除每一局的鎖定',
    },
    card: {
        title: '休息區守備卡',
    },
    setup: {
        ready: '將使用這份陣容的各局守備表。',
        adjusted: '各局守備表會依本場的球員、投手與局數調整。',
    },
    offer: {
        changes: '{{inning}}安排：{{moves}}',
        apply: '套用',
        view: '查看守備表',
        playersChanged: '安排後有球員加入或離場。',
        pitcherChanged: '投手與守備表不同。',
        defenseChanged: '守備表已不符合比賽現況。',
        replanned: '已重新安排剩餘局數。',
    },
};

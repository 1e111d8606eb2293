import type { Translation } from '../../i18n';
import type { rules as english } from '../en/rules';

export const rules: Translation<typeof english> = {
    title: '球隊規則',
    intro: '變更會立即儲存。新比賽會套用這些規則，先前的比賽不受影響。',
    innings: '局數',
    inningCount_other: '{{count}} 局',
    extraRunner: {
        title: '突破僵局跑者',
        detail: '延長賽每個半局開始時，跑者所在的壘包。',
        none: '無',
    },
    runCap: {
        title: '單局得分上限',
        detail: '得分達到上限就攻守交換。',
        runs: '每半局最多得分',
        open: '最後一局不設限',
        openDetail: '最後一局與延長賽沒有得分上限。',
    },
    mercy: {
        title: '提前結束比賽',
        detail: '分差夠大時可以提前結束比賽。',
        runs: '分差',
        afterInning: '適用局數',
        add: '新增條件',
        remove: '移除這項條件',
    },
    earnedRuns: {
        title: '自責分',
        simple: {
            title: '簡易',
            detail: '半局內有失誤，該半局的失分都不算自責分。',
        },
        rulebook: {
            title: '正式規則',
            detail: '假設沒有失誤與捕逸，重新推算該半局。',
        },
    },
    brief: {
        none: '無得分上限，不提前結束',
        runCap: '單局上限 {{runs}} 分',
        mercy: '{{afterInning}} 局差 {{runs}} 分結束',
        pitches: '上限 {{pitches}} 球',
    },
};

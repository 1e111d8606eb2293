import type { Translation } from '../../i18n';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {
    glossary: '數據說明',
    batting: {
        avg: '打擊率：安打 ÷ 打數',
        hr: '擊出的全壘打數',
        rbi: '靠打擊送回的分數',
        ops: '上壘率 ＋ 長打率',
        g: '出賽場數',
        pa: '完成打擊的次數',
        ab: '不含保送、觸身球、犧牲打與妨礙打擊的打席',
        r: '跑回本壘的次數',
        h: '擊出的安打數',
        double: '二壘安打數',
        triple: '三壘安打數',
        bb: '獲得四壞球保送的次數',
        so: '被三振的次數',
        sb: '盜壘成功的次數',
        obp: '(安打＋保送＋觸身) ÷ (打數＋保送＋觸身＋犧飛)',
        slg: '壘打數 ÷ 打數',
        hbp: '觸身球',
        sf: '高飛犧牲打',
    },
    pitching: {
        era: '每九局的自責分',
        so: '三振打者的次數',
        whip: '每局的保送與被安打數',
        ip: '投球局數：5.2 是五局又兩個出局數',
        g: '登板場數',
        h: '被擊出的安打數',
        r: '失掉的分數',
        er: '投手須負責的失分',
        bb: '投出的四壞球保送數',
        pitches: '投出的球數',
    },
};

import type { Translation } from '../../i18n';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {
    glossary: '成績の見方',
    batting: {
        avg: '打率：安打 ÷ 打数',
        hr: '本塁打の数',
        rbi: '打撃で挙げた得点',
        ops: '出塁率 ＋ 長打率',
        g: '出場した試合数',
        pa: '打席を完了した回数',
        ab: '四死球・犠打・犠飛・打撃妨害を除いた打席',
        r: 'ホームに生還した回数',
        h: '安打の数',
        double: '二塁打の数',
        triple: '三塁打の数',
        bb: '四球で出塁した回数',
        so: '三振した回数',
        sb: '盗塁に成功した回数',
        obp: '(安打＋四球＋死球) ÷ (打数＋四球＋死球＋犠飛)',
        slg: '塁打 ÷ 打数',
        hbp: '死球で出塁した回数',
        sf: '犠牲フライの数',
    },
    pitching: {
        era: '9イニングあたりの自責点',
        so: '奪った三振の数',
        whip: '1イニングあたりの与四球と被安打',
        ip: '5.2は5イニングと2アウト',
        g: '登板した試合数',
        h: '打たれた安打の数',
        r: '与えた得点',
        er: '投手の責任となる失点',
        bb: '与えた四球の数',
        pitches: '投げた球の数',
    },
};

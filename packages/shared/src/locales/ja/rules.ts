import type { Translation } from '../../i18n';
import type { rules as english } from '../en/rules';

export const rules: Translation<typeof english> = {
    title: 'チームのルール',
    intro: '変更はすぐに保存されます。新しい試合にはこのルールが使われ、過去の試合は変わりません。',
    innings: 'イニング',
    inningCount_other: '{{count}}イニング',
    extraRunner: {
        title: 'タイブレークの走者',
        detail: '延長戦で、攻撃の最初に走者を置く塁です。',
        none: 'なし',
    },
    runCap: {
        title: '得点制限',
        detail: '決められた得点に達したらチェンジします。',
        runs: '1イニングの上限',
        open: '最終回は無制限',
        openDetail: '最終回と延長戦には上限がありません。',
    },
    mercy: {
        title: 'コールドゲーム',
        detail: '点差が開いたら試合を早く終えられます。',
        runs: '点差',
        afterInning: '適用する回',
        add: '条件を追加',
        remove: 'この条件を削除',
    },
    earnedRuns: {
        title: '自責点',
        simple: {
            title: 'かんたん',
            detail: '失策のあったイニングの失点は、すべて非自責点になります。',
        },
        rulebook: {
            title: '公認野球規則',
            detail: '失策と捕逸がなかったものとして計算します。',
        },
    },
    brief: {
        none: '得点制限・コールドなし',
        runCap: '1イニング{{runs}}点まで',
        mercy: '{{afterInning}}回{{runs}}点差コールド',
        pitches: '{{pitches}}球制限',
    },
};

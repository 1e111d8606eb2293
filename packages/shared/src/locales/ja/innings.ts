import type { Translation } from '../../i18n';
import type { innings as english } from '../en/innings';

export const innings: Translation<typeof english> = {
    title: '守備計画',
    open: '守備計画',
    inning: 'イニング',
    inningNumber: '{{number}}回',
    fill: '自動で組む',
    tryAnother: '別の案',
    replan: '組み直す',
    remove: '計画を削除',
    empty: {
        title: '全員に公平な出番を',
        message: 'ワンタップでベンチと守備位置を順に回します。1回の守備と固定はそのままです。',
        orderNotice: '計画を作ると打順は「全員」になり、守備を交代しても打順は変わりません。',
    },
    orderSwitched: '打順を「全員」に切り替えました。',
    paused: '守備計画は休止中です。打順を「全員」に戻すと再開します。',
    fair: '全員に公平です。すべての条件を満たしています。',
    allPlayed: '計画を組むイニングは残っていません。',
    noAlternative: '固定と除外ポジションのため、ほかの案はありません。',
    noFairerPlan: 'この選手・固定・1回の守備では、より公平な案は見つかりませんでした。',
    zoneShort: {
        infield: '内',
        outfield: '外',
        bench: '控',
    },
    legend: '内：内野（投手・捕手を含む）、外：外野、控：ベンチ。選手をタップして変更・固定できます。',
    rules: {
        barredPosition: '除外ポジションに入っています',
        restingPitcher: '休養中に登板します',
        ineligibleCatcher: '投球数が多いのに捕手に入ります',
        returnToMound: '降板後に再登板します',
        openPosition: '空いている守備位置があります',
        unevenBench: 'ほかの選手より先に再びベンチです',
        consecutiveBench: '2イニング続けてベンチです',
        noInfieldInning: '4回までに内野の出番がありません',
        seasonBench: '今季ベンチが多く、今日も多めです',
        batteryOutOfPosition: '本職でない投手・捕手です',
    },
    sheet: {
        position: '守備位置',
        lock: 'このイニングを固定',
        lockToEnd: '最終回までこのまま',
        unlockAll: 'すべての固定を解除',
    },
    card: {
        title: 'ベンチ用カード',
    },
    setup: {
        ready: 'このオーダーの守備計画を使います。',
        adjusted: '守備計画は、この試合の選手・投手・イニング数に合わせて調整されます。',
    },
    offer: {
        changes: '{{inning}}の計画：{{moves}}',
        apply: '適用',
        view: '計画を見る',
        playersChanged: '計画作成後に選手の増減がありました。',
        pitcherChanged: '投手が計画と違います。',
        defenseChanged: '計画が試合と合わなくなりました。',
        replanned: '残りのイニングを組み直しました。',
    },
};

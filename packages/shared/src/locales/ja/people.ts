import type { Translation } from '../../i18n';
import type { people as english } from '../en/people';

export const people: Translation<typeof english> = {
    title: '選手交代',
    pitcher: {
        us: '自チームの投手交代',
        them: '相手の投手交代',
        bringIn: '登板する選手',
        newPitcher: '新しい投手',
    },
    pitchCounts: {
        title: '投球数を修正',
        correct: '修正',
        correctFor: '{{name}}の投球数を修正',
    },
    spot: {
        pinchHit: '{{name}}に代打',
        replace: '{{name}}を交代',
        newBatter: '新しい代打',
        reentry: '再出場',
        nobody: '交代できる選手がいません。全員が打順に入っているか、塁に出ています。',
        otherBatter: '別の打者の打席',
        otherBatterHint: '選んだ打者から打順が続きます。',
    },
    runner: {
        title: '{{name}}に代走',
        kind: '代走の種類',
        pinch: {
            title: '代走',
            detail: '{{name}}と交代して試合に出ます。',
        },
        courtesy: {
            title: '臨時代走',
            detail: '臨時代走は走るだけで、{{name}}は試合に残ります。',
        },
        newRunner: '新しい走者',
        lastOut: '直前にアウトになった打者',
    },
    defense: {
        title: '守備位置と守備隊形',
        open: '空き：{{positions}}',
    },
    order: {
        title: '自チームの打順',
        detail: '交代・再出場・並べ替え',
        hint: '交代させる選手をタップしてください。',
        left: '退出済み',
        reorder: '並べ替え',
        earlier: '{{name}}を上へ',
        later: '{{name}}を下へ',
    },
    arrival: {
        title: '遅れて来た選手',
        place: '入る場所',
        order: '打順の最後',
        bench: 'ベンチ',
        returns: '元の打順に戻ります',
        newcomer: '名簿にない選手',
        joinsRoster: '今日の成績が残るよう、名簿にも追加されます。',
    },
    leave: {
        title: '途中で抜ける選手',
        named: '{{name}}が試合を抜ける',
        question: 'その打順が回ってきたらどうしますか？',
        skip: 'アウトにせず飛ばす',
        out: '毎回アウトにする',
        giveTo: 'または代わりに入る選手',
    },
    opponent: {
        title: '相手の打順',
        batters: '打者の人数',
        batterCount_other: '打者{{count}}人',
        optional: '背番号と名前は省略できます。',
        identify: '{{name}}の背番号と名前',
        remove: '{{slot}}番打者を削除',
        append: '{{slot}}番打者を追加',
        appendDetail: '相手の打順が続き、この打者が打席に入ります。',
    },
};

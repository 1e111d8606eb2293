import type { Translation } from '../../i18n';
import type { tactics as english } from '../en/tactics';

export const tactics: Translation<typeof english> = {
    title: '作戦盤',
    board_other: '書き込みが{{count}}個あるフィールド',
    infield: '内野',
    fielders: '野手',
    tool: 'ツール',
    tools: {
        arrow: '矢印',
        line: '直線',
        curve: '曲線',
        dashed: '破線',
        cone: 'コーン',
        ball: 'ボール',
        eraser: '消す',
    },
    ink: '色',
    inks: {
        yellow: '黄',
        white: '白',
        red: '赤',
        blue: '青',
        black: '黒',
    },
    hints: {
        line: 'なぞって描くか、始点と終点を順にタップします。',
        curve: 'なぞって描くか、始点・曲がる点・終点をタップします。',
        marker: 'タップで置きます。コーンやボールはドラッグかタップで移動。',
        eraser: '消したいものをタップするか、なぞります。',
    },
    nextTap: {
        end: '終点をタップ',
        bend: '曲がる点をタップ',
        place: '移動先をタップ',
    },
    full: '書き込みは{{limit}}個までです。いくつか消してから描いてください。',
    clear: 'すべて消す',
    revert: '保存した状態に戻す',
    saved: '保存済み',
    unsaved: '未保存',
    untitled: '名称未設定の作戦',
    plays: '作戦一覧',
    yourPlays: 'チームの作戦',
    examples: 'お手本',
    newPlay: '新しい作戦',
    switchPlay: '{{name}}、作戦を切り替える',
    saveTitle: '作戦を保存',
    renameTitle: '作戦名を変更',
    duplicateTitle: '作戦を複製',
    share: '作戦を共有',
    starters: {
        bunt: {
            name: 'バント守備',
            detail: '走者一塁。一塁手と三塁手が前進し、二塁手が一塁をカバーします。',
        },
        relay: {
            name: '中継プレー',
            detail: '左中間への打球。遊撃手が本塁へ中継します。',
        },
        firstAndThird: {
            name: '一・三塁の守備',
            detail: '盗塁時、三塁走者が走れば二塁手が送球をカットします。',
        },
    },
};

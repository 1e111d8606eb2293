import type { Translation } from '../../i18n';
import type { lineup as english } from '../en/lineup';

export const lineup: Translation<typeof english> = {
    "formation": {
        "label": "守備隊形",
        "shiftLeft": "左シフト",
        "standard": "標準",
        "shiftRight": "右シフト",
        "named": "守備隊形：{{name}}"
    },
    "formationHint": {
        "shiftLeft": "引っ張る右打者に。一二塁間が空きます。",
        "standard": "多くの打者に。ライン際と二遊間が空きます。",
        "shiftRight": "引っ張る左打者に。三塁線が空きます。"
    },
    "field": {
        "label": "フィールド",
        "start": "選手をドラッグするか、守備位置をタップします。",
        "coverage": "守備範囲",
        "holder": "{{position}}：{{name}}",
        "vacant": "{{position}}：選手を選ぶ",
        "openCount_other": "空き {{count}}"
    },
    "marks": {
        "locked": "固定中",
        "outOfPosition": "本来の守備位置ではありません",
        "absent": "欠席"
    },
    "bench": {
        "empty": "ベンチに選手はいません。",
        "drop": "ここに置くとベンチへ",
        "list": "ベンチ：{{names}}"
    },
    "sheet": {
        "candidates": "適性の高い順",
        "positions": "守備につける",
        "nobody": "ほかに出られる選手がいません。",
        "lock": "固定",
        "unlock": "固定を解除",
        "toBench": "ベンチへ",
        "markAbsent": "欠席にする",
        "markPresent": "出席にする",
        "vacant": "空き"
    },
    "fit": {
        "primary": "メイン",
        "secondary": "サブ",
        "unavailable": "非推奨"
    },
    "move": {
        "blocked": "{{name}}は{{position}}に固定されています。",
        "anyway": "移動する"
    },
    "order": {
        "modes": "打順の方式",
        "nine": "9人",
        "withDH": "DHあり",
        "everyone": "全員",
        "dhForPitcher": "DHが投手の代わりに打つ",
        "moveUp": "上へ",
        "moveDown": "下へ",
        "moveTo": "打順を移動",
        "spot": "{{spot}}番",
        "emptyTitle": "打者がまだいません",
        "emptyMessage": "守備につけた選手が打順に入ります。",
        "fill": "自動で組む",
        "open": "空いている守備位置：{{positions}}"
    },
    "reason": {
        "leadoff": "出塁役：走力{{spd}}・選球眼{{eye}}",
        "contact": "つなぎ役：ミート{{con}}",
        "allRound": "万能型：総合{{overall}}",
        "cleanup": "走者をかえす：パワー{{pow}}"
    },
    "actions": {
        "auto": "おまかせ",
        "tactics": "作戦",
        "saved": "保存済み",
        "startGame": "試合開始",
        "export": "書き出す",
        "copyText": "テキストでコピー",
        "clear": "守備をクリア"
    },
    "autoShort": "選手が足りません。空き：{{positions}}",
    "saved": {
        "title": "オーダー",
        "switch": "オーダーを切り替える：{{name}}",
        "defaultName": "オーダー{{number}}",
        "draft": "下書き",
        "batters_other": "打者{{count}}人",
        "new": "新しいオーダー",
        "saveTitle": "オーダーを保存",
        "renameTitle": "オーダー名を変更",
        "duplicateTitle": "オーダーを複製",
        "upToDate": "保存しました。以降の変更は自動で保存されます。"
    },
    "export": {
        "title": "オーダーを書き出す",
        "copied": "オーダーをコピーしました。",
        "copyFailed": "コピーできませんでした。もう一度お試しください。"
    },
    "defense": "守備"
};

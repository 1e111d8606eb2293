import type { Translation } from '../../i18n';
import type { lineup as english } from '../en/lineup';

export const lineup: Translation<typeof english> = {
    "formation": {
        "label": "守備佈陣",
        "shiftLeft": "左移佈陣",
        "standard": "標準",
        "shiftRight": "右移佈陣",
        "named": "守備佈陣：{{name}}"
    },
    "formationHint": {
        "shiftLeft": "對付拉打型右打者，右半邊會出現空檔。",
        "standard": "適用多數打者，邊線與中間會出現空檔。",
        "shiftRight": "對付拉打型左打者，左半邊會出現空檔。"
    },
    "field": {
        "label": "球場",
        "start": "把球員拖到場上，或點選守備位置。",
        "coverage": "守備範圍",
        "holder": "{{position}}：{{name}}",
        "vacant": "{{position}}：選擇球員",
        "openCount_other": "缺 {{count}} 人"
    },
    "marks": {
        "locked": "已鎖定",
        "outOfPosition": "非慣守位置",
        "absent": "缺席"
    },
    "bench": {
        "empty": "板凳上沒有球員。",
        "drop": "放到這裡移至板凳",
        "list": "板凳：{{names}}"
    },
    "sheet": {
        "candidates": "依適合度排序",
        "positions": "安排守位",
        "nobody": "沒有其他可上場的球員。",
        "lock": "鎖定",
        "unlock": "解除鎖定",
        "toBench": "移至板凳",
        "markAbsent": "標為缺席",
        "markPresent": "標為出席",
        "vacant": "尚未安排"
    },
    "fit": {
        "primary": "主要守位",
        "secondary": "次要守位",
        "unavailable": "不建議"
    },
    "move": {
        "blocked": "{{name}} 已鎖定在 {{position}}。",
        "anyway": "仍要移動"
    },
    "order": {
        "modes": "打序方式",
        "nine": "九人",
        "withDH": "指定打擊",
        "everyone": "全員",
        "dhForPitcher": "指定打擊代替投手打擊",
        "moveUp": "上移",
        "moveDown": "下移",
        "moveTo": "移到棒次",
        "spot": "第 {{spot}} 棒",
        "emptyTitle": "還沒有打者",
        "emptyMessage": "排上場的球員會自動加入打序。",
        "fill": "自動排陣",
        "open": "尚未安排：{{positions}}"
    },
    "reason": {
        "leadoff": "開路先鋒：速度 {{spd}}、選球 {{eye}}",
        "contact": "推進跑者：巧打 {{con}}",
        "allRound": "能力全面：綜合 {{overall}}",
        "cleanup": "送回跑者：力量 {{pow}}"
    },
    "actions": {
        "auto": "自動",
        "tactics": "戰術",
        "saved": "已儲存",
        "startGame": "開始比賽",
        "export": "匯出",
        "copyText": "複製為文字",
        "clear": "清空場上球員"
    },
    "autoShort": "球員不足，尚未安排：{{positions}}",
    "saved": {
        "title": "陣容",
        "switch": "切換陣容：{{name}}",
        "defaultName": "陣容 {{number}}",
        "draft": "草稿",
        "batters_other": "{{count}} 名打者",
        "new": "新增陣容",
        "saveTitle": "儲存陣容",
        "renameTitle": "重新命名陣容",
        "duplicateTitle": "建立陣容副本",
        "upToDate": "已儲存，之後的變更會自動儲存。"
    },
    "export": {
        "title": "匯出陣容",
        "copied": "已複製陣容。",
        "copyFailed": "無法複製陣容，請再試一次。"
    },
    "defense": "守備"
};

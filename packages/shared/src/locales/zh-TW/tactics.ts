import type { Translation } from '../../i18n';
import type { tactics as english } from '../en/tactics';

export const tactics: Translation<typeof english> = {
    title: '戰術板',
    board_other: '有 {{count}} 個標記的球場',
    infield: '內野',
    fielders: '野手',
    tool: '工具',
    tools: {
        arrow: '箭頭',
        line: '直線',
        curve: '曲線',
        dashed: '虛線',
        cone: '角錐',
        ball: '球',
        eraser: '橡皮擦',
    },
    ink: '顏色',
    inks: {
        yellow: '黃色',
        white: '白色',
        red: '紅色',
        blue: '藍色',
        black: '黑色',
    },
    hints: {
        line: '拖曳繪製，或依序點起點和終點。',
        curve: '畫出路線，或依序點起點、轉彎處和終點。',
        marker: '點一下放置。拖曳或點選角錐和球即可移動。',
        eraser: '點一下或滑過要擦掉的標記。',
    },
    nextTap: {
        end: '請點終點',
        bend: '請點轉彎處',
        place: '請點新的位置',
    },
    full: '每個戰術最多 {{limit}} 個標記，請先擦掉一些。',
    clear: '全部清除',
    revert: '回復到已儲存的版本',
    saved: '已儲存',
    unsaved: '尚未儲存',
    untitled: '未命名戰術',
    plays: '戰術列表',
    yourPlays: '我的戰術',
    examples: '範例',
    newPlay: '新增戰術',
    switchPlay: '{{name}}，切換戰術',
    saveTitle: '儲存戰術',
    renameTitle: '重新命名戰術',
    duplicateTitle: '建立戰術副本',
    share: '分享戰術',
    starters: {
        bunt: {
            name: '觸擊防守',
            detail: '一壘有人。一、三壘手趨前，二壘手補位一壘。',
        },
        relay: {
            name: '轉傳接力',
            detail: '球落在左中外野，由游擊手轉傳本壘。',
        },
        firstAndThird: {
            name: '一三壘防守',
            detail: '盜壘時若三壘跑者起跑，二壘手就攔截傳球。',
        },
    },
};

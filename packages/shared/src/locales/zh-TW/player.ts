import type { Translation } from '../../i18n';
import type { player as english } from '../en/player';

export const player: Translation<typeof english> = {
    archived: '已封存',
    compare: '比較',
    compareWith: '比較對象',
    nobody: '不比較',
    noGames: '這位球員完成第一場比賽後，數據、評分與上場局數會顯示在這裡。',
    gameRatings: '各場評分',
    rating: '評分',
    noRatings: '還沒有評分。請從下方紀錄開啟比賽來評分。',
    playingTime: '上場局數',
    inningsAt_other: '{{position}} {{count}} 局',
    gameLog: '逐場紀錄',
    fieldedOnly: '僅上場守備',
    didNotPlay: '未上場',
    showEarlier: '顯示更早的紀錄',
    rested: '已完成休息，可以投球',
    lastOuting: '上次登板 {{day}} · {{pitches}}',
};

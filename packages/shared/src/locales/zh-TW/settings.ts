import type { Translation } from '../../i18n';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
    title: '設定',
    language: '語言',
    appearance: '外觀',
    theme: {
        system: '跟隨系統',
        light: '淺色',
        dark: '深色',
    },
    version: '版本 {{version}}',
    storage: {
        writeFailed: '最近的變更尚未儲存。請釋出空間，並保持 App 開啟。',
        unreadable_other: '有 {{count}} 筆資料無法讀取，已原樣保留，其餘資料不受影響。',
        restoreUndone: '上次還原被中斷，資料沒有任何變動。',
    },
    unreadable: {
        title: '保留的資料',
        damaged: '已損毀',
        newer: '由較新的版本儲存，請更新 App 後開啟。',
        export: '儲存副本',
        kind: {
            settings: '設定',
            team: '球隊',
            player: '球員',
            lineup: '陣容',
            game: '比賽',
            summary: '比賽摘要',
            tactic: '戰術',
            event: '行程',
            broadcast: '轉播',
        },
    },
};

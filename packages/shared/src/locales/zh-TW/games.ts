import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: '無法讀取這場比賽',
        message: '資料已原樣保留，其他比賽不受影響。詳情請見設定。',
    },
};

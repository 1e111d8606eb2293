import type { Translation } from '../../i18n';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {
    today: '今天',
    picker: {
        month: '月份',
        previous: {
            month: '上個月',
            year: '上一年',
        },
        next: {
            month: '下個月',
            year: '下一年',
        },
        time: '時間',
        hour: '時',
        minute: '分',
        halfOfDay: '上午或下午',
        am: '上午',
        pm: '下午',
        earlier: '提早一分鐘',
        later: '延後一分鐘',
    },
};

import type { Translation } from '../../i18n';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {
    today: '今日',
    picker: {
        month: '月',
        previous: {
            month: '前の月',
            year: '前の年',
        },
        next: {
            month: '次の月',
            year: '次の年',
        },
        time: '時刻',
        hour: '時',
        minute: '分',
        halfOfDay: '午前・午後',
        am: '午前',
        pm: '午後',
        earlier: '1分早める',
        later: '1分遅らせる',
    },
};

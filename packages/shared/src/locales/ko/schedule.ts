import type { Translation } from '../../i18n';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {
    today: '오늘',
    picker: {
        month: '월',
        previous: {
            month: '이전 달',
            year: '이전 해',
        },
        next: {
            month: '다음 달',
            year: '다음 해',
        },
        time: '시간',
        hour: '시',
        minute: '분',
        halfOfDay: '오전 또는 오후',
        am: '오전',
        pm: '오후',
        earlier: '1분 앞으로 당기기',
        later: '1분 늦추기',
    },
};

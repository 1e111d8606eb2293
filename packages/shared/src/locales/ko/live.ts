import type { Translation } from '../../i18n';
import type { live as english } from '../en/live';

export const live: Translation<typeof english> = {
    lineScore: {
        title: '이닝별 점수',
        inning: '{{inning}}회: {{awayName}} {{top}}, {{homeName}} {{bottom}}',
        totals: '{{name}}: 득점 {{runs}}, 안타 {{hits}}, 실책 {{errors}}',
    },
    panel: {
        variants: '플레이 종류',
        errorBy: '실책한 야수',
        secondErrorBy: '두 번째 실책',
    },
};

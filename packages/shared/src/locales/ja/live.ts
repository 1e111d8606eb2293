import type { Translation } from '../../i18n';
import type { live as english } from '../en/live';

export const live: Translation<typeof english> = {
    lineScore: {
        title: 'スコアボード',
        inning: '{{inning}}回：{{awayName}} {{top}}、{{homeName}} {{bottom}}',
        totals: '{{name}}：得点{{runs}}、安打{{hits}}、失策{{errors}}',
    },
    panel: {
        variants: 'プレーの種類',
        errorBy: '失策した野手',
        secondErrorBy: '2つ目の失策',
    },
};

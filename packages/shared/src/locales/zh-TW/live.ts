import type { Translation } from '../../i18n';
import type { live as english } from '../en/live';

export const live: Translation<typeof english> = {
    lineScore: {
        title: '逐局比分',
        inning: '第{{inning}}局：{{awayName}} {{top}}，{{homeName}} {{bottom}}',
        totals: '{{name}}：得分{{runs}}，安打{{hits}}，失誤{{errors}}',
    },
    panel: {
        variants: '這一球',
        errorBy: '失誤的野手',
        secondErrorBy: '第二次失誤',
    },
};

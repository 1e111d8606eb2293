import type { Translation } from '../../i18n';
import type { live as english } from '../en/live';

export const live: Translation<typeof english> = {
    lineScore: {
        title: 'Pizarra por entradas',
        inning: 'Entrada {{inning}}: {{awayName}} {{top}}, {{homeName}} {{bottom}}',
        totals: '{{name}}: carreras {{runs}}, hits {{hits}}, errores {{errors}}',
    },
    panel: {
        variants: 'La jugada',
        errorBy: 'Error de',
        secondErrorBy: 'Segundo error de',
    },
};

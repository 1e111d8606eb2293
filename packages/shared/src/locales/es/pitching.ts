import type { Translation } from '../../i18n';
import type { pitching as english } from '../en/pitching';

export const pitching: Translation<typeof english> = {
    count: {
        exact_one: '{{count}} lanzamiento',
        exact_other: '{{count}} lanzamientos',
        atLeast_one: 'Al menos {{count}} lanz.',
        atLeast_other: 'Al menos {{count}} lanz.',
    },
    inGame: {
        exact: '{{pitches}} de {{limit}} lanz.',
        atLeast: 'Al menos {{pitches}} de {{limit}}',
    },
    inDay: {
        exact: '{{pitches}} de {{limit}} hoy',
        atLeast: 'Al menos {{pitches}} de {{limit}} hoy',
    },
    card: {
        rest_one: 'Descansa {{count}} día',
        rest_other: 'Descansa {{count}} días',
        noRest: 'No debe descanso',
        left_one: 'Queda {{count}} · {{rest}}',
        left_other: 'Quedan {{count}} · {{rest}}',
        dailyMaximum: 'Al límite · {{rest}}',
        over: 'Excedido · {{rest}}',
        resting: 'Hoy debe descansar',
        thirdDay: 'Tercer día seguido',
        caught: 'Ya recibió demasiado',
    },
    marks: {
        resting: 'Descansa; vuelve el {{day}}',
        thirdDay: 'Lanzó dos días seguidos; vuelve el {{day}}',
        caught: 'Recibió {{innings}} entradas o más: hoy no lanza',
        pitched: 'Hizo {{pitches}} lanzamientos o más: hoy no recibe',
        dailyMaximum: 'Llegó al límite diario',
    },
};

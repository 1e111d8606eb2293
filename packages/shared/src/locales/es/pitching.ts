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
        noRest: 'No necesita descanso',
        left_one: 'Queda {{count}} · {{rest}}',
        left_other: 'Quedan {{count}} · {{rest}}',
        dailyMaximum: 'Al límite · {{rest}}',
        over: 'Excedido · {{rest}}',
        resting: 'Hoy debe descansar',
        thirdDay: 'Tercer día seguido',
        caught: 'Ya recibió demasiado',
        unsure: 'Revisa el conteo',
        restAtLeast: 'Descansa {{count}}+ días',
    },
    marks: {
        resting: 'Descansa; vuelve el {{day}}',
        thirdDay: 'Lanzó dos días seguidos; vuelve el {{day}}',
        caught: 'Recibió {{innings}} entradas o más: hoy no lanza',
        pitched: 'Hizo {{pitches}} lanzamientos o más: hoy no recibe',
        dailyMaximum: 'Llegó al límite diario',
    },
    errors: {
        limit: 'Escribe un número del 1 al 200.',
        total: 'Escribe un número del 0 al 999.',
    },
    fields: {
        limit: 'Máximo de lanzamientos',
        total: 'Lanzamientos en este juego',
    },
    limits: {
        title: 'Lanzamientos y descanso',
        ageGroup: 'Grupo de edad',
        ages: '{{ages}} años',
        off: 'No',
        hint: 'Muestra el límite y el descanso de cada lanzador. Rosinbook avisa, pero nunca bloquea.',
        checkLeague: 'Cada liga es distinta. Compara estas cifras con las reglas de la tuya y toca la que quieras cambiar.',
        figures: 'Lanzamientos en un día',
        dailyMaximum: 'Máximo diario',
        upTo: 'Hasta {{pitches}}',
        reset: 'Volver a las cifras de {{ages}} años',
        replaced: 'Se reemplazaron tus cifras',
        from: '{{pitches}} o más',
    },
    noThirdDay: {
        title: 'Nunca tres días seguidos',
        detail: 'Tras lanzar dos días se descansa uno, sin importar el conteo.',
    },
    finishBatter: {
        title: 'Terminar con el bateador',
        detail: 'El descanso depende del conteo en el primer lanzamiento al último bateador, como en Pequeñas Ligas.',
    },
    protectCatchers: {
        title: 'Proteger a los receptores',
        detail: 'Ese día no recibe quien hizo {{pitches}} lanzamientos, ni lanza quien recibió en {{innings}} entradas.',
    },
    after: {
        title: 'Descanso tras este juego',
        backOn: 'Puede volver a lanzar el {{day}}',
        notBefore: 'No lanza antes del {{day}}',
    },
};

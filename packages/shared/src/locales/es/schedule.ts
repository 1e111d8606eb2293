import type { Translation } from '../../i18n';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {
    today: 'Hoy',
    picker: {
        month: 'Mes',
        previous: {
            month: 'Mes anterior',
            year: 'Año anterior',
        },
        next: {
            month: 'Mes siguiente',
            year: 'Año siguiente',
        },
        time: 'Hora',
        hour: 'Hora',
        minute: 'Minutos',
        halfOfDay: 'Mañana o tarde',
        am: 'a. m.',
        pm: 'p. m.',
        earlier: 'Un minuto antes',
        later: 'Un minuto después',
    },
};

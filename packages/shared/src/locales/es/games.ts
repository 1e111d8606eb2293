import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: 'No se pudo leer este juego',
        message: 'Se conservó tal como está y tus otros juegos están a salvo. Los detalles están en Ajustes.',
    },
};

import type { Translation } from '../../i18n';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
    title: 'Ajustes',
    language: 'Idioma',
    appearance: 'Apariencia',
    theme: {
        system: 'Sistema',
        light: 'Claro',
        dark: 'Oscuro',
    },
    version: 'Versión {{version}}',
    storage: {
        writeFailed: 'Los últimos cambios no se guardaron. Libera espacio sin cerrar la app.',
        unreadable_one: 'No se pudo leer un elemento guardado. Queda apartado y lo demás está intacto.',
        unreadable_other: 'No se pudieron leer {{count}} elementos guardados. Quedan apartados y lo demás está intacto.',
        restoreUndone: 'La última restauración se interrumpió, así que no cambió nada.',
    },
    unreadable: {
        title: 'Elementos apartados',
        damaged: 'Dañado',
        newer: 'Se guardó con una versión más reciente. Actualiza la app.',
        export: 'Guardar una copia',
        kind: {
            settings: 'Ajustes',
            team: 'Equipo',
            player: 'Jugador',
            lineup: 'Alineación',
            game: 'Juego',
            summary: 'Resumen del juego',
            tactic: 'Jugada táctica',
            event: 'Evento',
            broadcast: 'Transmisión',
        },
    },
};

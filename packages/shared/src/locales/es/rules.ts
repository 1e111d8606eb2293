import type { Translation } from '../../i18n';
import type { rules as english } from '../en/rules';

export const rules: Translation<typeof english> = {
    title: 'Reglas del equipo',
    intro: 'Los cambios se guardan al momento. Cada juego nuevo empieza con estas reglas; los anteriores conservan las suyas.',
    innings: 'Entradas',
    inningCount_one: '{{count}} entrada',
    inningCount_other: '{{count}} entradas',
    extraRunner: {
        title: 'Corredor en entradas extra',
        detail: 'La base donde empieza un corredor en cada media entrada extra.',
        none: 'No',
    },
    runCap: {
        title: 'Límite de carreras',
        detail: 'Se cambia de lado al llegar a cierto número de carreras.',
        runs: 'Carreras por media entrada',
        open: 'Última entrada abierta',
        openDetail: 'Sin límite en la última entrada ni en las extra.',
    },
    mercy: {
        title: 'Regla del nocaut',
        detail: 'Una ventaja amplia puede terminar el juego antes.',
        runs: 'Ventaja',
        afterInning: 'Tras la entrada',
        add: 'Agregar otra ventaja',
        remove: 'Quitar esta ventaja',
    },
    earnedRuns: {
        title: 'Carreras limpias',
        simple: {
            title: 'Simple',
            detail: 'Si hay un error en la media entrada, todas sus carreras son sucias.',
        },
        rulebook: {
            title: 'Reglamento',
            detail: 'Reconstruye la media entrada sin errores ni bolas pasadas.',
        },
    },
    brief: {
        none: 'Sin límite de carreras ni nocaut',
        runCap: 'Límite de carreras: {{runs}}',
        mercy: 'Nocaut por {{runs}} tras la {{afterInning}}.ª',
        pitches: 'Máximo de lanzamientos: {{pitches}}',
    },
};

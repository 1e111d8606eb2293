import type { Translation } from '../../i18n';
import type { tactics as english } from '../en/tactics';

export const tactics: Translation<typeof english> = {
    title: 'Tácticas',
    board_one: 'Campo con {{count}} trazo',
    board_other: 'Campo con {{count}} trazos',
    infield: 'Cuadro',
    fielders: 'Defensa',
    tool: 'Herramienta',
    tools: {
        arrow: 'Flecha',
        line: 'Línea',
        curve: 'Curva',
        dashed: 'Guiones',
        cone: 'Cono',
        ball: 'Pelota',
        eraser: 'Goma',
    },
    ink: 'Color',
    inks: {
        yellow: 'Amarillo',
        white: 'Blanco',
        red: 'Rojo',
        blue: 'Azul',
        black: 'Negro',
    },
    hints: {
        line: 'Arrastra para dibujar, o toca el inicio y luego el final.',
        curve: 'Traza la ruta, o toca el inicio, la curva y el final.',
        marker: 'Toca para colocar. Arrastra o toca un cono o pelota para moverlos.',
        eraser: 'Toca o pasa el dedo sobre lo que quieras borrar.',
    },
    nextTap: {
        end: 'Toca donde termina',
        bend: 'Toca donde se curva',
        place: 'Toca su nuevo lugar',
    },
    full: 'Una jugada admite {{limit}} trazos. Borra algunos para seguir.',
    clear: 'Limpiar la pizarra',
    revert: 'Volver a la versión guardada',
    saved: 'Guardada',
    unsaved: 'Sin guardar',
    untitled: 'Jugada sin nombre',
    plays: 'Jugadas',
    yourPlays: 'Tus jugadas',
    examples: 'Ejemplos',
    newPlay: 'Nueva jugada',
    switchPlay: '{{name}}, cambiar de jugada',
    saveTitle: 'Guardar jugada',
    renameTitle: 'Renombrar jugada',
    duplicateTitle: 'Duplicar jugada',
    share: 'Compartir jugada',
    starters: {
        bunt: {
            name: 'Defensa del toque',
            detail: 'Corredor en primera. Las esquinas atacan y el segunda base cubre primera.',
        },
        relay: {
            name: 'Corte y relevo',
            detail: 'Batazo entre el izquierdo y el central. El campocorto releva al plato.',
        },
        firstAndThird: {
            name: 'Primera y tercera',
            detail: 'En el robo, el segunda base corta el tiro si sale el corredor de tercera.',
        },
    },
};

import type { Translation } from '../../i18n';
import type { people as english } from '../en/people';

export const people: Translation<typeof english> = {
    title: 'Cambios',
    pitcher: {
        us: 'Cambiar a nuestro lanzador',
        them: 'Cambiar al lanzador rival',
        bringIn: 'Entra a lanzar',
        newPitcher: 'Nuevo lanzador',
    },
    pitchCounts: {
        title: 'Corregir lanzamientos',
        correct: 'Corregir',
        correctFor: 'Corregir el conteo de {{name}}',
    },
    spot: {
        pinchHit: 'Bateador emergente por {{name}}',
        replace: 'Sustituir a {{name}}',
        newBatter: 'Nuevo bateador emergente',
        reentry: 'Reingreso',
        nobody: 'No hay nadie libre: todos están en el orden de bateo o en base.',
        otherBatter: 'Batea otro jugador',
        otherBatterHint: 'El orden sigue desde el bateador que elijas.',
    },
    runner: {
        title: 'Corredor por {{name}}',
        kind: 'Tipo de corredor',
        pinch: {
            title: 'Emergente',
            detail: 'Sustituye a {{name}} en el juego.',
        },
        courtesy: {
            title: 'De cortesía',
            detail: 'El corredor de cortesía solo corre: {{name}} sigue en el juego.',
        },
        newRunner: 'Nuevo corredor',
        lastOut: 'Último out al bate',
    },
    defense: {
        title: 'Posiciones y formación',
        open: 'Sin cubrir: {{positions}}',
    },
    order: {
        title: 'Nuestro orden de bateo',
        detail: 'Sustituir, reingresar o reordenar',
        hint: 'Toca a quien quieras sustituir.',
        left: 'Se fue',
        reorder: 'Reordenar',
        earlier: 'Subir a {{name}}',
        later: 'Bajar a {{name}}',
    },
    arrival: {
        title: 'Alguien llega tarde',
        place: 'Dónde entra',
        order: 'Batea al final',
        bench: 'A la banca',
        returns: 'Vuelve a su turno',
        newcomer: 'Alguien fuera de la plantilla',
        joinsRoster: 'También entra a la plantilla, para guardar sus estadísticas de hoy.',
    },
    leave: {
        title: 'Alguien se va',
        named: '{{name}} deja el juego',
        question: '¿Qué pasa cuando llegue su turno?',
        skip: 'Saltarlo, sin out',
        out: 'Anotar un out cada vez',
        giveTo: 'O dale el turno a',
    },
    opponent: {
        title: 'Orden de bateo rival',
        batters: 'Bateadores',
        batterCount_one: '{{count}} bateador',
        batterCount_other: '{{count}} bateadores',
        optional: 'El número y el nombre son opcionales.',
        identify: 'Número y nombre de {{name}}',
        remove: 'Quitar al bateador {{slot}}',
        append: 'Agregar bateador {{slot}}',
        appendDetail: 'Su orden es más largo y le toca a este bateador.',
    },
};

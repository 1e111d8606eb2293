import type { Translation } from '../../i18n';
import type { player as english } from '../en/player';

export const player: Translation<typeof english> = {
    archived: 'Archivado',
    compare: 'Comparar',
    compareWith: 'Comparar con',
    nobody: 'Nadie',
    noGames: 'Las estadísticas, las calificaciones y el tiempo de juego aparecen aquí tras su primer juego terminado.',
    gameRatings: 'Calificación por juego',
    rating: 'Calificación',
    noRatings: 'Aún no hay calificaciones. Abre un juego de la lista de abajo para calificar.',
    playingTime: 'Tiempo de juego en entradas',
    inningsAt_one: '{{position}}: {{count}} entrada',
    inningsAt_other: '{{position}}: {{count}} entradas',
    gameLog: 'Juego por juego',
    fieldedOnly: 'Jugó a la defensiva',
    didNotPlay: 'No jugó',
    showEarlier: 'Ver anteriores',
    rested: 'Ya descansó y puede lanzar',
    lastOuting: 'Última salida: {{day}} · {{pitches}}',
};

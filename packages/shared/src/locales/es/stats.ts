import type { Translation } from '../../i18n';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {
    glossary: 'Qué significa cada dato',
    batting: {
        avg: 'Promedio de bateo: hits ÷ turnos oficiales',
        hr: 'Jonrones',
        rbi: 'Carreras impulsadas',
        ops: 'Porcentaje de embasado más slugging',
        g: 'Juegos jugados',
        pa: 'Apariciones al plato',
        ab: 'Turnos oficiales: sin bases por bolas, golpes, sacrificios ni interferencias',
        r: 'Carreras anotadas',
        h: 'Hits',
        double: 'Dobles',
        triple: 'Triples',
        bb: 'Bases por bolas',
        so: 'Ponches',
        sb: 'Bases robadas',
        obp: 'Porcentaje de embasado: (H + BB + GP) ÷ (VB + BB + GP + ES)',
        slg: 'Slugging: bases totales ÷ turnos oficiales',
        hbp: 'Golpeado por lanzamiento',
        sf: 'Elevados de sacrificio',
    },
    pitching: {
        era: 'Efectividad: carreras limpias por cada nueve entradas',
        so: 'Ponches',
        whip: 'Bases por bolas y hits por entrada lanzada',
        ip: 'Entradas lanzadas: 5.2 son cinco entradas y dos outs',
        g: 'Juegos lanzados',
        h: 'Hits permitidos',
        r: 'Carreras permitidas',
        er: 'Carreras limpias',
        bb: 'Bases por bolas otorgadas',
        pitches: 'Número de lanzamientos',
    },
};

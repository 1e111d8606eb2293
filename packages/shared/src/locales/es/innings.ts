import type { Translation } from '../../i18n';
import type { innings as english } from '../en/innings';

export const innings: Translation<typeof english> = {
    title: 'Rotación',
    open: 'Planear rotación',
    inning: 'Entrada',
    inningNumber: 'Entrada {{number}}',
    fill: 'Llenar entradas',
    tryAnother: 'Probar otra',
    replan: 'Replanear',
    remove: 'Quitar la rotación',
    empty: {
        title: 'Un turno justo para todos',
        message: 'Un toque rota la banca y las posiciones. Se mantienen tu primera entrada y lo que fijaste.',
        orderNotice: 'La rotación cambia el orden de bateo a “Todos”; así nadie cambia de turno al rotar.',
    },
    orderSwitched: 'El orden de bateo ahora es “Todos”.',
    paused: 'La rotación está en pausa. Vuelve con el orden “Todos”.',
    fair: 'Justa para todos: cumple todas las reglas.',
    allPlayed: 'No quedan entradas por planear.',
    noAlternative: 'Lo fijado y las posiciones vetadas no permiten otra rotación.',
    noFairerPlan: 'No se encontró una rotación más justa con estos jugadores, lo fijado y la primera entrada.',
    zoneShort: {
        infield: 'CU',
        outfield: 'JA',
        bench: 'BA',
    },
    legend: 'CU: cuadro, con lanzador y receptor. JA: jardín. BA: banca. Toca a un jugador para cambiar o fijar una entrada.',
    rules: {
        barredPosition: 'En una posición vetada',
        restingPitcher: 'Lanza durante su descanso',
        ineligibleCatcher: 'Recibe tras demasiados lanzamientos',
        returnToMound: 'Vuelve al montículo',
        openPosition: 'Hay una posición libre',
        unevenBench: 'Repite banca antes que otros',
        consecutiveBench: 'Dos entradas seguidas en la banca',
        noInfieldInning: 'Llega a la cuarta sin jugar en el cuadro',
        seasonBench: 'Lleva más banca esta temporada y hoy también',
        batteryOutOfPosition: 'Lanza o recibe fuera de posición',
    },
    sheet: {
        position: 'Posición',
        lock: 'Fijar esta entrada',
        lockToEnd: 'Dejar aquí hasta el final',
        unlockAll: 'Liberar todas las entradas',
    },
    card: {
        title: 'Tarjeta de banca',
    },
    setup: {
        ready: 'Esta alineación trae su rotación.',
        adjusted: 'La rotación se ajustará a los jugadores, lanzadores y entradas de este juego.',
    },
    offer: {
        changes: 'Para la {{inning}}: {{moves}}',
        apply: 'Aplicar',
        view: 'Ver rotación',
        playersChanged: 'Alguien llegó o se fue tras planear.',
        pitcherChanged: 'El lanzador no es el planeado.',
        defenseChanged: 'La rotación ya no encaja con el juego.',
        replanned: 'Se replanearon las entradas restantes.',
    },
};

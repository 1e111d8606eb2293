import type { Translation } from '../../i18n';
import type { lineup as english } from '../en/lineup';

export const lineup: Translation<typeof english> = {
    "formation": {
        "label": "Formación",
        "shiftLeft": "Izquierda",
        "standard": "Estándar",
        "shiftRight": "Derecha",
        "named": "Formación: {{name}}"
    },
    "formationHint": {
        "shiftLeft": "Para derechos que jalan. Abre el lado derecho.",
        "standard": "Para casi todos. Abre las rayas y el medio.",
        "shiftRight": "Para zurdos que jalan. Abre el lado izquierdo."
    },
    "field": {
        "label": "Campo",
        "start": "Arrastra jugadores al campo o toca una posición.",
        "coverage": "Cobertura",
        "holder": "{{position}}: {{name}}",
        "vacant": "{{position}}: elige un jugador",
        "openCount_one": "{{count}} libre",
        "openCount_other": "{{count}} libres"
    },
    "marks": {
        "locked": "Fijado",
        "outOfPosition": "Fuera de posición",
        "absent": "Ausente"
    },
    "bench": {
        "empty": "No hay nadie en la banca.",
        "drop": "Suelta aquí para ir a la banca",
        "list": "Banca: {{names}}"
    },
    "sheet": {
        "candidates": "Los más aptos primero",
        "positions": "Colocar en",
        "nobody": "No hay nadie más disponible.",
        "lock": "Fijar",
        "unlock": "Liberar",
        "toBench": "A la banca",
        "markAbsent": "Marcar ausente",
        "markPresent": "Marcar presente",
        "vacant": "Libre"
    },
    "fit": {
        "primary": "Principal",
        "secondary": "Secundaria",
        "unavailable": "Evitar"
    },
    "move": {
        "blocked": "{{name}} está fijado en {{position}}.",
        "anyway": "Mover igual"
    },
    "order": {
        "modes": "Quién batea",
        "nine": "Nueve",
        "withDH": "Con DH",
        "everyone": "Todos",
        "dhForPitcher": "El designado batea por el lanzador",
        "moveUp": "Subir",
        "moveDown": "Bajar",
        "moveTo": "Mover al turno",
        "spot": "Turno {{spot}}",
        "emptyTitle": "Aún no hay bateadores",
        "emptyMessage": "Los jugadores entran al orden cuando los pones en el campo.",
        "fill": "Llenar la alineación",
        "open": "Sin cubrir: {{positions}}"
    },
    "reason": {
        "leadoff": "Abre: velocidad {{spd}}, vista {{eye}}",
        "contact": "Mueve corredores: contacto {{con}}",
        "allRound": "Muy completo: general {{overall}}",
        "cleanup": "Impulsa carreras: poder {{pow}}"
    },
    "actions": {
        "auto": "Auto",
        "tactics": "Tácticas",
        "saved": "Guardada",
        "startGame": "Iniciar juego",
        "export": "Exportar",
        "copyText": "Copiar como texto",
        "clear": "Vaciar el campo"
    },
    "autoShort": "Faltan jugadores. Sin cubrir: {{positions}}",
    "saved": {
        "title": "Alineaciones",
        "switch": "Cambiar de alineación: {{name}}",
        "defaultName": "Alineación {{number}}",
        "draft": "Borrador",
        "batters_one": "{{count}} bateador",
        "batters_other": "{{count}} bateadores",
        "new": "Nueva alineación",
        "saveTitle": "Guardar alineación",
        "renameTitle": "Renombrar alineación",
        "duplicateTitle": "Duplicar alineación",
        "upToDate": "Guardada. Los próximos cambios se guardan solos."
    },
    "export": {
        "title": "Exportar alineación",
        "copied": "Alineación copiada.",
        "copyFailed": "No se pudo copiar la alineación. Inténtalo de nuevo."
    },
    "defense": "Defensa"
};

import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    "unreadable": {
        "title": "No se pudo leer este juego",
        "message": "Se conservó tal como está y tus otros juegos están a salvo. Los detalles están en Ajustes."
    },
    "create": "Crear juego",
    "empty": {
        "title": "Aún no hay juegos",
        "message": "Anota un juego aquí y las estadísticas de la temporada se llenan solas."
    },
    "state": {
        "draft": "Sin empezar",
        "inProgress": "En juego",
        "suspended": "Suspendido",
        "final": "Final",
        "finalAfter": "Final/{{innings}}",
        "scoreOnly": "Solo marcador"
    },
    "continue": {
        "draft": "Empezar juego",
        "inProgress": "Volver a anotar",
        "suspended": "Reanudar juego",
        "final": "Reabrir juego"
    },
    "delete": "Eliminar juego",
    "deleted": "Se eliminó el juego contra {{opponent}}",
    "setup": {
        "title": "Preparar juego",
        "modes": {
            "live": "Anotar en vivo",
            "scoreOnly": "Solo marcador"
        },
        "opponent": "Rival",
        "date": "Fecha",
        "side": "Local o visitante",
        "bats": {
            "home": "Tu equipo empieza a la defensiva.",
            "away": "Tu equipo batea primero."
        },
        "runs": {
            "us": "Nuestras carreras",
            "them": "Carreras del rival"
        },
        "scoreOnlyHint": "Para un juego que nadie anotó. Cuenta en el récord del equipo, pero no suma estadísticas ni lanzamientos.",
        "saveResult": "Guardar resultado",
        "auto": "Auto",
        "moreLineups": "Más…",
        "everyoneBats": "Batean todos",
        "openPositions": "Nadie en {{positions}}. Puedes jugar así y agregar a quienes lleguen.",
        "noPlayers": "Sin jugadores se guarda el marcador, pero no las estadísticas.",
        "notToday": "No es hoy. El descanso de los lanzadores contará desde esta fecha."
    },
    "edit": {
        "title": "Editar juego",
        "rules": "Reglas de este juego"
    },
    "ratings": {
        "title": "Calificar jugadores",
        "edit": "Editar calificaciones",
        "hint": "Cada toque guarda la calificación y pasa al siguiente. Puedes terminar después.",
        "ratingFor": "Calificación de {{name}}",
        "rated": "{{rating}} de 10",
        "unrated": "Sin calificar",
        "clear": "Borrar",
        "note": "Nota",
        "noteFor": "Nota para {{name}}",
        "quoted": "“{{note}}”",
        "private": "El público nunca ve las calificaciones ni las notas.",
        "didNotPlay": "No jugó",
        "nobody": {
            "title": "Nadie a quien calificar",
            "message": "En este juego no hay jugadores de tu equipo."
        }
    },
    "summary": {
        "title": "Resumen del juego",
        "tabs": {
            "box": "Números",
            "plays": "Jugadas",
            "ratings": "Calificación"
        },
        "scoringPlays": "Con carrera",
        "allPlays": "Todas",
        "errors": "Errores",
        "leftOnBase": "Dejados en base",
        "atLeast": "+ significa “al menos”: algunos turnos se anotaron sin sus lanzamientos.",
        "correctPlays": "Corregir una jugada",
        "scoreOnly": "Solo se anotó el marcador final, así que no hay números por jugador.",
        "misfits_one": "{{count}} jugada ya no encaja tras una corrección.",
        "misfits_other": "{{count}} jugadas ya no encajan tras una corrección.",
        "review": "Revisar"
    },
    "card": {
        "share": "Compartir resultado"
    },
    "line": {
        "hits": "De {{atBats}}-{{hits}}",
        "batting": {
            "hr": "{{count}} HR",
            "rbi": "{{count}} CI",
            "r": "{{count}} C",
            "bb": "{{count}} BB",
            "hbp": "{{count}} GP",
            "sb": "{{count}} BR",
            "triple_one": "{{count}} triple",
            "triple_other": "{{count}} triples",
            "double_one": "{{count}} doble",
            "double_other": "{{count}} dobles"
        },
        "pitching": {
            "ip": "{{innings}} EL",
            "so": "{{total}} K",
            "r": "{{total}} C"
        }
    },
    "attendance": {
        "title": "Asistencia",
        "count": "{{present}} de {{total}}",
        "hint": "La banca cubre las ausencias, solo en este juego."
    }
};

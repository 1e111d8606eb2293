export const games = {
    "unreadable": {
        "title": "This game could not be read",
        "message": "It has been kept as it is, and your other games are safe. Settings has the details."
    },
    "create": "Create game",
    "empty": {
        "title": "No games yet",
        "message": "Score a game here and the season’s stats fill themselves in."
    },
    "state": {
        "draft": "Not started",
        "inProgress": "In progress",
        "suspended": "Suspended",
        "final": "Final",
        "finalAfter": "Final/{{innings}}",
        "scoreOnly": "Score only"
    },
    "continue": {
        "draft": "Start game",
        "inProgress": "Back to scoring",
        "suspended": "Resume game",
        "final": "Reopen game"
    },
    "delete": "Delete game",
    "deleted": "Deleted the game against {{opponent}}",
    "setup": {
        "title": "Game setup",
        "modes": {
            "live": "Score live",
            "scoreOnly": "Final score only"
        },
        "opponent": "Opponent",
        "date": "Date",
        "side": "Home or away",
        "bats": {
            "home": "You take the field first.",
            "away": "You bat first."
        },
        "runs": {
            "us": "Our runs",
            "them": "Their runs"
        },
        "scoreOnlyHint": "For a game that nobody scored. It counts in the team’s record, and adds no player stats or pitch counts.",
        "saveResult": "Save result",
        "auto": "Auto",
        "moreLineups": "More…",
        "everyoneBats": "Everyone bats",
        "openPositions": "Nobody at {{positions}}. You can still play, and add players as they arrive.",
        "noPlayers": "With no players, the game keeps the score but nobody’s stats.",
        "notToday": "This is not today. Pitchers’ rest will count from this date."
    },
    "edit": {
        "title": "Edit game",
        "rules": "Rules for this game"
    },
    "ratings": {
        "title": "Rate players",
        "edit": "Edit ratings",
        "hint": "Each tap saves a rating and moves to the next player. You can finish later.",
        "ratingFor": "Rating for {{name}}",
        "rated": "{{rating}} out of 10",
        "unrated": "Not rated",
        "clear": "Clear",
        "note": "Note",
        "noteFor": "Note for {{name}}",
        "quoted": "“{{note}}”",
        "private": "Spectators never see ratings or notes.",
        "didNotPlay": "Did not play",
        "nobody": {
            "title": "Nobody to rate",
            "message": "This game has no players of yours in it."
        }
    },
    "summary": {
        "title": "Game summary",
        "tabs": {
            "box": "Box score",
            "plays": "Plays",
            "ratings": "Ratings"
        },
        "scoringPlays": "Scoring plays",
        "allPlays": "All plays",
        "errors": "Errors",
        "leftOnBase": "Left on base",
        "atLeast": "+ means at least: some batters were scored without their pitches.",
        "correctPlays": "Correct a play",
        "scoreOnly": "Only the final score was entered, so there is no box score.",
        "misfits_one": "{{count}} play no longer fits after a correction.",
        "misfits_other": "{{count}} plays no longer fit after a correction.",
        "review": "Review"
    },
    "card": {
        "share": "Share result"
    },
    "line": {
        "hits": "{{hits}} for {{atBats}}",
        "batting": {
            "hr": "{{count}} HR",
            "rbi": "{{count}} RBI",
            "r": "{{count}} R",
            "bb": "{{count}} BB",
            "hbp": "{{count}} HBP",
            "sb": "{{count}} SB",
            "triple_one": "{{count}} triple",
            "triple_other": "{{count}} triples",
            "double_one": "{{count}} double",
            "double_other": "{{count}} doubles"
        },
        "pitching": {
            "ip": "{{innings}} IP",
            "so": "{{total}} SO",
            "r": "{{total}} R"
        }
    },
    "attendance": {
        "title": "Who is here",
        "count": "{{present}} of {{total}}",
        "hint": "The bench fills in, for this game only."
    }
};

export const lineup = {
    "formation": {
        "label": "Formation",
        "shiftLeft": "Shift Left",
        "standard": "Standard",
        "shiftRight": "Shift Right",
        "named": "Formation: {{name}}"
    },
    "formationHint": {
        "shiftLeft": "For righty pull hitters. The right side is open.",
        "standard": "For most hitters. The lines and middle are open.",
        "shiftRight": "For lefty pull hitters. The left side is open."
    },
    "field": {
        "label": "Field",
        "start": "Drag players onto the field, or tap a position.",
        "coverage": "Coverage",
        "holder": "{{position}}: {{name}}",
        "vacant": "{{position}}: choose a player",
        "openCount_one": "{{count}} open",
        "openCount_other": "{{count}} open"
    },
    "marks": {
        "locked": "Locked",
        "outOfPosition": "Out of position",
        "absent": "Absent"
    },
    "bench": {
        "empty": "Nobody is on the bench.",
        "drop": "Drop here to bench",
        "list": "Bench: {{names}}"
    },
    "sheet": {
        "candidates": "Best fit first",
        "positions": "Put in at",
        "nobody": "Nobody else is available.",
        "lock": "Lock",
        "unlock": "Unlock",
        "toBench": "To bench",
        "markAbsent": "Mark absent",
        "markPresent": "Mark present",
        "vacant": "Open"
    },
    "fit": {
        "primary": "Primary",
        "secondary": "Secondary",
        "unavailable": "Avoid"
    },
    "move": {
        "blocked": "{{name}} is locked at {{position}}.",
        "anyway": "Move anyway"
    },
    "order": {
        "modes": "Who bats",
        "nine": "Nine",
        "withDH": "With DH",
        "everyone": "Everyone",
        "dhForPitcher": "DH bats for the pitcher",
        "moveUp": "Move up",
        "moveDown": "Move down",
        "moveTo": "Move to spot",
        "spot": "Spot {{spot}}",
        "emptyTitle": "No batters yet",
        "emptyMessage": "Players join the order as you put them on the field.",
        "fill": "Fill the lineup",
        "open": "Still open: {{positions}}"
    },
    "reason": {
        "leadoff": "Leads off: speed {{spd}}, eye {{eye}}",
        "contact": "Moves runners: contact {{con}}",
        "allRound": "All-round bat: overall {{overall}}",
        "cleanup": "Drives in runs: power {{pow}}"
    },
    "actions": {
        "auto": "Auto",
        "tactics": "Tactics",
        "saved": "Saved",
        "startGame": "Start game",
        "export": "Export",
        "copyText": "Copy as text",
        "clear": "Clear the field"
    },
    "autoShort": "Not enough players. Still open: {{positions}}",
    "saved": {
        "title": "Lineups",
        "switch": "Switch lineup: {{name}}",
        "defaultName": "Lineup {{number}}",
        "draft": "Draft",
        "batters_one": "{{count}} batter",
        "batters_other": "{{count}} batters",
        "new": "New lineup",
        "saveTitle": "Save lineup",
        "renameTitle": "Rename lineup",
        "duplicateTitle": "Duplicate lineup",
        "upToDate": "Saved. Later changes are saved as you make them."
    },
    "export": {
        "title": "Export lineup",
        "copied": "Lineup copied.",
        "copyFailed": "The lineup could not be copied. Try again."
    },
    "defense": "Defense"
};

import { createPlayer, type Player, type Position } from '@rosinbook/shared/roster';
import { createTeam } from '@rosinbook/shared/team';

export const FOXES = createTeam({ id: 'foxes', name: 'Riverside Foxes', createdAt: '2026-02-01T17:00:00.000Z' });

type Row = [
    number: number,
    name: string,
    positions: Position[],
    bats: Player['bats'],
    con: number,
    pow: number,
    spd: number,
    fld: number,
    eye: number,
    arm: number,
];

const ROWS: Row[] = [
    [2, 'Mateo Ortiz', ['SS', '2B'], 'S', 84, 62, 78, 88, 71, 81],
    [4, 'Jun Kim', ['2B', 'SS'], 'R', 88, 45, 72, 80, 74, 60],
    [5, 'Ana Diaz', ['C', '1B'], 'R', 52, 58, 41, 60, 55, 64],
    [7, 'Chidi Okafor', ['CF', 'LF'], 'L', 76, 50, 93, 79, 82, 66],
    [8, 'Luz Rivera', ['C', '3B'], 'R', 69, 72, 48, 75, 68, 84],
    [9, 'Rafa Silva', ['RF'], 'R', 50, 47, 63, 55, 52, 62],
    [11, 'Theo Novak', ['SS', '2B'], 'R', 55, 40, 67, 63, 50, 58],
    [13, 'Wei Chen', ['3B', 'P'], 'R', 67, 70, 58, 72, 63, 78],
    [18, 'Haru Tanaka', ['P', '1B'], 'L', 62, 55, 57, 66, 64, 90],
    [21, 'Sam Walsh', ['LF', 'CF'], 'R', 58, 56, 66, 62, 57, 55],
    [25, 'Eli Brooks', ['1B'], 'L', 71, 91, 44, 68, 66, 59],
    [30, 'Mia Lin', ['P', 'RF'], 'R', 49, 44, 59, 57, 53, 76],
];

/** Each player's id is the surname in lower case. */
export const FOXES_PLAYERS: Player[] = ROWS.map(([number, name, positions, bats, con, pow, spd, fld, eye, arm]) =>
    createPlayer({
        id: name.replace(/.* /, '').toLowerCase(),
        teamId: FOXES.id,
        name,
        number,
        positions,
        bats,
        con,
        pow,
        spd,
        fld,
        eye,
        arm,
    })
);

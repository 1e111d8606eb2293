import { BOARD_SCENES } from './board';
import { BROADCAST_SCENES } from './broadcast';
import { DATA_SCENES } from './data';
import { GAMES_SCENES } from './games';
import { INNINGS_SCENES } from './innings';
import { LINEUP_SCENES } from './lineup';
import { LIVE_SCENES } from './live';
import { SEASON_SCENES } from './season';
import { SETTINGS_SCENES } from './settings';
import { SPECTATOR_SCENES } from './spectator';
import { TEAM_SCENES } from './team';

export const SCENES = [
    ...TEAM_SCENES,
    ...SETTINGS_SCENES,
    ...DATA_SCENES,
    ...LINEUP_SCENES,
    ...INNINGS_SCENES,
    ...GAMES_SCENES,
    ...LIVE_SCENES,
    ...BROADCAST_SCENES,
    ...SPECTATOR_SCENES,
    ...SEASON_SCENES,
    ...BOARD_SCENES,
];

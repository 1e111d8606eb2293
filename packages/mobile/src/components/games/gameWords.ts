import type { Game, GameState, LineScore, PlayerGame } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { formatInnings } from '@rosinbook/shared/stats';
import { dotted } from './dotted';

const BATTING_HIGHLIGHTS = ['hr', 'triple', 'double', 'rbi', 'r', 'bb', 'hbp', 'sb'] as const;
const PITCHING_HIGHLIGHTS = ['so', 'r'] as const;

/** A line that wraps between its figures, never inside one. */
const statLine = (...figures: (string | false)[]): string =>
    dotted(...figures.map((figure) => figure && figure.replaceAll(' ', '\u00a0')));

export const gameTitle = ({ homeAway, opponent }: Pick<Game, 'homeAway' | 'opponent'>, t: Translate): string =>
    t(`baseball.versus.${homeAway}`, { opponent });

/** "Final", "Final/4" or "Suspended". */
export const statusText = (state: GameState, { finalAfter }: LineScore, t: Translate): string =>
    finalAfter === undefined ? t(`games.state.${state}`) : t('games.state.finalAfter', { innings: finalAfter });

/** "2 for 3 · 1 HR · 3 RBI", or nothing for someone who never batted or ran. */
export function battingText({ batting }: PlayerGame, t: Translate): string {
    if (!batting) return '';
    return statLine(
        batting.pa > 0 && t('games.line.hits', { hits: batting.h, atBats: batting.ab }),
        ...BATTING_HIGHLIGHTS.map((figure) => batting[figure] > 0 && t(`games.line.batting.${figure}`, { count: batting[figure] }))
    );
}

/** "4.0 IP · 6 SO · 1 R" */
export function pitchingText({ pitching }: PlayerGame, t: Translate): string {
    if (!pitching) return '';
    return statLine(
        t('games.line.pitching.ip', { innings: formatInnings(pitching.outs) }),
        ...PITCHING_HIGHLIGHTS.map((figure) => t(`games.line.pitching.${figure}`, { total: pitching[figure] }))
    );
}

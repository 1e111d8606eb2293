import type { Side } from '../game';
import { isCjkName } from '../roster';

export type TeamNames = Record<Side, string>;

const LONGEST_KEPT_WHOLE = 9;

/** The last real word, so that "Riverside Foxes 12U" is "Foxes". */
function nickname(name: string): string {
    if (name.length <= LONGEST_KEPT_WHOLE || isCjkName(name)) return name;
    return name.split(/\s+/).findLast((word) => word.length > 2 && !/[\d()]/.test(word)) ?? name;
}

/** Names that fit a scoreboard, unless they would no longer tell the teams apart. */
export function shortTeamNames(names: TeamNames): TeamNames {
    const short = { us: nickname(names.us), them: nickname(names.them) };
    return short.us.toLowerCase() === short.them.toLowerCase() ? names : short;
}

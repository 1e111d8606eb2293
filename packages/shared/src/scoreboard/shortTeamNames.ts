import type { Side } from '../game';
import { isCjkName } from '../roster';

export type TeamNames = Record<Side, string>;

const LONGEST_KEPT_WHOLE = 9;
/** What follows a nickname: an age group, a bracket or, in Spanish, the town. */
const AFTER_NICKNAME = /\s+(?:\S*\d|\(|del?\s).*/i;

function nickname(name: string): string {
    if (name.length <= LONGEST_KEPT_WHOLE || isCjkName(name)) return name;
    const words = name.replace(AFTER_NICKNAME, '').split(/\s+(?!sox\b)/i);
    return words.findLast((word) => word.length > 2) ?? name;
}

/** Names that fit a scoreboard, such as "Foxes" for "Riverside Foxes 12U", unless they would no longer tell the teams apart. */
export function shortTeamNames(names: TeamNames): TeamNames {
    const short = { us: nickname(names.us), them: nickname(names.them) };
    return short.us.toLowerCase() === short.them.toLowerCase() ? names : short;
}

import type { Translate } from '../i18n';
import type { Player } from '../roster';
import { battersInOrder, substitutes } from './lineup';
import type { Lineup } from './lineupSchema';

const named = ({ name, number }: Player): string => `${name} #${number}`;

/** For pasting into the team's chat. */
export function lineupAsText(lineup: Lineup, roster: readonly Player[], teamName: string, t: Translate): string {
    const heading = [`${teamName} · ${lineup.name}`];
    if (lineup.formation !== 'standard')
        heading.push(t('lineup.formation.named', { name: t(`lineup.formation.${lineup.formation}`) }));

    const order = battersInOrder(lineup, roster).map(
        ({ player, position, spot }) => `${spot + 1}. ${named(player)}${position ? ` · ${position}` : ''}`
    );

    const others: string[] = [];
    const pitcherNotBatting = roster.find(({ id }) => id === lineup.slots.P && !lineup.battingOrder.includes(id));
    if (pitcherNotBatting)
        others.push(t('lineup.field.holder', { position: t('baseball.position.P'), name: named(pitcherNotBatting) }));
    const waiting = substitutes(lineup, roster);
    if (waiting.length > 0) others.push(t('lineup.bench.list', { names: waiting.map(named).join(', ') }));

    return [heading, order, others]
        .map((lines) => lines.join('\n'))
        .filter(Boolean)
        .join('\n\n');
}

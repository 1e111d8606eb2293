import type { Choice, JournalEvent, PlayPanel, RunnerRow } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import type { FieldPosition } from '@rosinbook/shared/roster';
import { rowsToShow } from './ChipGrid';
import type { LiveLayout } from './liveLayout';
import type { ChipSpec } from './PanelChip';
import { markedRunners, marksInPanel, movableRunners, shareRows, type SectionRows } from './panelPlan';

/** Infielders make most errors, so they go on the first page of a short row. */
const FIELDER_ORDER: FieldPosition[] = ['SS', '3B', '2B', '1B', 'P', 'C', 'LF', 'CF', 'RF'];

export interface PanelChips {
    variants: ChipSpec[];
    /** For the latest error on the play. */
    fielders: ChipSpec[];
    basesOf: (runner: RunnerRow) => ChipSpec[];
    marksOf: (runner: RunnerRow) => ChipSpec[];
    rows: SectionRows;
}

/** A play's choices as chips, and the rows that each kind gets out of `rows`. */
export function panelChips(
    panel: PlayPanel,
    rows: number,
    layout: LiveLayout,
    t: Translate,
    onChoose: (event: JournalEvent) => void
): PanelChips {
    const chip = (group: string, role: ChipSpec['role'], label: string, { id, selected, event }: Choice<string>): ChipSpec => ({
        id: `${group}-${id}`,
        label,
        role,
        selected,
        onPress: () => (role === 'radio' && selected) || onChoose(event),
    });
    const worded = (group: string, role: ChipSpec['role'], choices: Choice[]): ChipSpec[] =>
        choices.map((choice) => chip(group, role, t(`plays.choices.${choice.id}`), choice));

    const variants = worded('variant', 'checkbox', panel.variants);
    const fielderChips = [...(panel.fielders.at(-1) ?? [])]
        .sort((one, other) => FIELDER_ORDER.indexOf(one.id) - FIELDER_ORDER.indexOf(other.id))
        .map((choice) => chip('fielder', 'checkbox', choice.id, choice));
    const fielders = fielderChips.length > 0 ? [{ id: 'fielder-caption', label: t('live.keys.error') }, ...fielderChips] : [];
    const wanted = {
        variants: rowsToShow(variants, layout),
        fielders: rowsToShow(fielders, layout),
        bases: movableRunners(panel).length,
        marks: markedRunners(panel).length,
    };
    return {
        variants,
        fielders,
        basesOf: ({ from, bases }) => worded(`base-${from}`, 'radio', bases),
        marksOf: (runner) => worded(`mark-${runner.from}`, 'checkbox', marksInPanel(runner)),
        rows: shareRows(panel, wanted, rows),
    };
}

import type { NameOf, PlayPanel } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGrid } from './ChipGrid';
import type { LiveLayout } from './liveLayout';
import { numberedName } from './numberedName';
import type { PanelChips } from './panelChips';
import { batterReached, markedRunners, runnersInRows } from './panelPlan';
import { RunnerLine } from './RunnerLine';

interface Props {
    panel: PlayPanel;
    chips: PanelChips;
    nameOf: NameOf;
    layout: LiveLayout;
    /** The base that the chosen runner started from. */
    chosenFrom?: number;
    onChooseRunner: (from: number) => void;
}

/** As many of the last play's choices as the panel has rows for. */
export function AdjustRows({ panel, chips, nameOf, layout, chosenFrom, onChooseRunner }: Props): ReactElement {
    const { t } = useTranslation();
    const { rows } = chips;
    const { id, after } = panel.step;
    const variants = rows.variants > 0 && (
        <ChipGrid resetKey={id} label={t('live.panel.variants')} chips={chips.variants} rows={rows.variants} layout={layout} />
    );
    return (
        <>
            {!batterReached(panel) && variants}
            {runnersInRows(panel, rows.bases, chosenFrom).map(({ runner, next }, row) => (
                <RunnerLine
                    key={row}
                    name={numberedName(after, nameOf, runner.playerId)}
                    chips={chips.basesOf(runner)}
                    layout={layout}
                    onNextRunner={next && (() => onChooseRunner(next.from))}
                />
            ))}
            {batterReached(panel) && variants}
            {rows.fielders > 0 && (
                <ChipGrid
                    resetKey={id}
                    label={t('live.panel.errorBy')}
                    chips={chips.fielders}
                    rows={rows.fielders}
                    layout={layout}
                />
            )}
            {markedRunners(panel)
                .slice(0, rows.marks)
                .map((runner) => (
                    <RunnerLine
                        key={runner.from}
                        name={numberedName(after, nameOf, runner.playerId)}
                        chips={chips.marksOf(runner)}
                        layout={layout}
                    />
                ))}
        </>
    );
}

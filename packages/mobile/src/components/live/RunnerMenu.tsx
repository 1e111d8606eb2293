import { runnerMenu, type Runner, type Situation } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGrid, rowsToShow } from './ChipGrid';
import type { LiveLayout } from './liveLayout';
import type { ChipSpec } from './PanelChip';
import { RunnerLine } from './RunnerLine';
import type { ScorerActions } from './useScorer';

/** A youth game sees more courtesy runners than balks. */
const REPLACE_AT = 5;

interface Props {
    now: Situation;
    runner: Runner;
    /** His bases on the last play, when the panel had no row of his own. */
    bases?: ChipSpec[];
    layout: LiveLayout;
    actions: ScorerActions;
}

/** What can happen to the runner who was tapped on the field. */
export function RunnerMenu({ now, runner: { base }, bases, layout, actions }: Props): ReactElement {
    const { t } = useTranslation();
    const plays = runnerMenu(now, base).map(({ id }): ChipSpec => ({
        id: `runner-play-${id}`,
        label: t(`plays.choices.${id}`),
        role: 'button',
        onPress: () => actions.record((latest) => runnerMenu(latest, base).find((play) => play.id === id)?.event),
    }));
    const replace: ChipSpec = {
        id: 'runner-play-replace',
        label: t('live.panel.replaceRunner'),
        role: 'button',
        onPress: () => actions.openSheet({ kind: 'runner', base }),
    };
    const chips = [...plays.slice(0, REPLACE_AT), replace, ...plays.slice(REPLACE_AT)];
    const showsBases = bases !== undefined && layout.panelRows > 1;
    const rows = Math.min(layout.panelRows - Number(showsBases), Math.max(3, rowsToShow(chips, layout)));

    return (
        <>
            <ChipGrid resetKey={base} label={t('live.panel.runnerPlays')} chips={chips} rows={rows} layout={layout} />
            {showsBases && <RunnerLine name={t('live.panel.title')} chips={bases} layout={layout} />}
        </>
    );
}

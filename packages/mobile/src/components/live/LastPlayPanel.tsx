import { bagName, describeStep, foldGame, lastPlayPanel, UNASSIGNED, type Game } from '@rosinbook/shared/game';
import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { useNames } from '../corrections/useNames';
import { AdjustRows } from './AdjustRows';
import { EarlierPlays } from './EarlierPlays';
import { PANEL_EDGE, panelHeight, type LiveLayout } from './liveLayout';
import { OfferRow } from './OfferRow';
import { PanelButton } from './PanelButton';
import { panelChips } from './panelChips';
import { movableRunners } from './panelPlan';
import { PlaySentence } from './PlaySentence';
import { RunnerMenu } from './RunnerMenu';
import { useOffers } from './useOffers';
import type { Scorer } from './useScorer';

const UNDO_LABEL_FROM = 340;

interface Props {
    game: Game;
    scorer: Scorer;
    layout: LiveLayout;
}

/** The last play in words, the chips that adjust it, and what is offered next. Its height never changes. */
export function LastPlayPanel({ game, scorer, layout }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const { feedback, tappedRunner, chosenFrom, actions } = scorer;
    const { panelRows, rowHeight } = layout;
    const fold = foldGame(game);
    const { nameOf } = useNames(game);
    const feedbackRows = feedback
        ? [{ message: t(`live.feedback.${feedback.kind}`, { name: nameOf(feedback.playerId ?? UNASSIGNED) }) }]
        : [];
    const offers = [...useOffers(game, scorer), ...feedbackRows].slice(0, Math.min(panelRows, 2));
    const isOpen = game.state !== 'final';
    const panel = lastPlayPanel(game);
    const freeRows = panelRows - offers.length;
    const chips = isOpen && panel ? panelChips(panel, freeRows, layout, t, actions.adjust) : undefined;
    const frame: ViewProps = {
        role: 'group',
        'aria-label': t('live.panel.title'),
        style: [styles.panel, { height: panelHeight(panelRows, rowHeight) }],
    };

    if (tappedRunner) {
        const movable = panel ? movableRunners(panel) : [];
        const sharing = chips && movable.length > chips.rows.bases ? movable.find(({ from }) => from === chosenFrom) : undefined;
        return (
            <View {...frame}>
                <View style={[styles.header, { height: rowHeight }]}>
                    <PlaySentence
                        title={t(`plays.standsOn.${bagName(tappedRunner.base)}`, { name: nameOf(tappedRunner.playerId) })}
                    />
                    <PanelButton label={t('common.close')} onPress={actions.closeRunner} />
                </View>
                <RunnerMenu
                    now={fold.now}
                    runner={tappedRunner}
                    bases={sharing && chips?.basesOf(sharing)}
                    layout={layout}
                    actions={actions}
                />
            </View>
        );
    }

    const { title, detail } = panel ? describeStep(panel.step, t, nameOf) : { title: t('live.panel.playBall'), detail: '' };
    const canAdjust = chips && panel && panel.variants.length + panel.runners.length > 0;
    const usedRows = Object.values(chips?.rows ?? {}).reduce((sum, rows) => sum + rows, 0);
    return (
        <View {...frame}>
            <View style={[styles.header, { height: rowHeight }]}>
                <PlaySentence
                    title={title}
                    detail={detail}
                    onAdjust={canAdjust ? () => actions.openSheet({ kind: 'adjust' }) : undefined}
                />
                {isOpen && fold.canRedo && <PanelButton iconOnly icon="redo" label={t('common.redo')} onPress={actions.redo} />}
                <PanelButton
                    icon="undo"
                    iconOnly={layout.width < UNDO_LABEL_FROM}
                    label={t('common.undo')}
                    disabled={!isOpen || !fold.canUndo}
                    onPress={actions.undo}
                />
            </View>
            <View style={styles.choices}>
                {panel && chips && (
                    <AdjustRows
                        panel={panel}
                        chips={chips}
                        nameOf={nameOf}
                        layout={layout}
                        chosenFrom={chosenFrom}
                        onChooseRunner={actions.chooseRunner}
                    />
                )}
                {usedRows < freeRows && (
                    <EarlierPlays fold={fold} nameOf={nameOf} rows={freeRows - usedRows} rowHeight={rowHeight} />
                )}
            </View>
            {offers.map((offer) => (
                <OfferRow key={offer.message} offer={offer} height={rowHeight} />
            ))}
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    panel: {
        padding: PANEL_EDGE - 1,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
    },
    header: { flexDirection: 'row' },
    choices: { flex: 1 },
}));

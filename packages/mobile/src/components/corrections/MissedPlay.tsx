import {
    bagName,
    currentBatter,
    insertEvent,
    plateResult,
    runnerMenu,
    situationBefore,
    UNASSIGNED,
    type Game,
    type GameEvent,
} from '@rosinbook/shared/game';
import { Fragment, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, SectionLabel, type SheetProps } from '../common';
import { ResultChips } from './ResultChips';
import { useNames } from './useNames';
import { useRecord } from './useRecord';

/** The steps before which a missed play goes. A whole turn goes before the next one's pitches; a runner's play after them. */
export interface Gap {
    turn: number | undefined;
    runners: number | undefined;
}

interface Props {
    game: Game;
    gap: Gap;
    Frame: ComponentType<SheetProps>;
    onAdded: (stepId: number) => void;
    onClose: () => void;
}

export function MissedPlay({ game, gap, Frame, onAdded, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const { numbered } = useNames(game);
    const record = useRecord(game);
    const [atPlate, onBases] = [situationBefore(game, gap.turn), situationBefore(game, gap.runners)];
    const add = (before: number | undefined, event: GameEvent): void => {
        record(insertEvent(before, event));
        onAdded(game.journal.length + 1);
    };
    const batter = numbered(currentBatter(atPlate)?.playerId ?? UNASSIGNED);

    return (
        <Frame title={t('corrections.insertTitle')} subtitle={t('corrections.insertHint')} onClose={onClose}>
            <SectionLabel>{t('corrections.picked', { role: t('corrections.batter'), name: batter })}</SectionLabel>
            <ResultChips onChoose={(result) => add(gap.turn, plateResult(atPlate, result))} />
            {onBases.runners.map(({ base, playerId }) => {
                const title = t('corrections.picked', {
                    role: t(`corrections.catchUp.${bagName(base)}`),
                    name: numbered(playerId),
                });
                return (
                    <Fragment key={base}>
                        <SectionLabel>{title}</SectionLabel>
                        <ChipRow label={title}>
                            {runnerMenu(onBases, base).map(({ id, event }) => (
                                <Chip key={id} label={t(`plays.choices.${id}`)} onPress={() => add(gap.runners, event)} />
                            ))}
                        </ChipRow>
                    </Fragment>
                );
            })}
            <Button
                kind="secondary"
                icon="plus"
                label={t('corrections.insertRun')}
                onPress={() => add(gap.runners, { type: 'RUN', side: onBases.batting })}
            />
        </Frame>
    );
}

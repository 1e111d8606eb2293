import {
    acceptRow,
    changeResult,
    deleteRow,
    endOfHalf,
    halfName,
    isPitch,
    playPanel,
    startOf,
    UNASSIGNED,
    UNDO,
    type Game,
    type LogRow,
} from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbar } from '../../hooks/useMessages';
import { recordInGame } from '../../state/games/thunks';
import { useAppDispatch } from '../../state/hooks';
import { Button, Card, SectionLabel, type SheetProps } from '../common';
import { PlayChoices } from '../live/PlayChoices';
import { EarlierPitches } from './EarlierPitches';
import { MissedPlay, type Gap } from './MissedPlay';
import { BatterPicker, PitcherPicker } from './PeoplePickers';
import { PlayRow } from './PlayRow';
import { ResultChips } from './ResultChips';
import { useNames } from './useNames';
import { useRecord } from './useRecord';

interface Props {
    game: Game;
    row: LogRow;
    /** A sheet, or a pane beside the log. */
    Frame: ComponentType<SheetProps>;
    /** Moves on to a play that was just inserted. */
    onOpen: (stepId: number) => void;
    onAccepted: () => void;
    onClose: () => void;
}

/** Each tap corrects the game at once, as on the scoring screen, and the play on top shows the result. */
export function PlayEditor({ game, row, Frame, onOpen, onAccepted, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const { nameOf, numbered } = useNames(game);
    const record = useRecord(game);
    const [gap, setGap] = useState<Gap>();
    if (gap) return <MissedPlay game={game} gap={gap} Frame={Frame} onAdded={onOpen} onClose={() => setGap(undefined)} />;

    const { step } = row;
    const result = step.play?.type === 'RUNNERS' ? undefined : step.play?.type;
    const hasPitches = result !== undefined || (step.played && isPitch(step.event));
    const panel = playPanel(game, step.id);
    const accepted = acceptRow(game, row);
    const lacksOut = row.misfit === 'halfUnfinished';

    const accept = (): void => {
        record(accepted);
        onAccepted();
    };
    const remove = (): void => {
        record(deleteRow(row));
        onClose();
        // Scoring may go on under the message, and Undo would then take back the wrong thing.
        const undo = recordInGame(game.id, (_, { journal }) => (journal.length === game.journal.length + 1 ? UNDO : undefined));
        showSnack({ message: t('corrections.deleted'), onUndo: () => dispatch(undo) });
    };

    return (
        <Frame title={t('corrections.editTitle')} subtitle={halfName(step, t)} onClose={onClose}>
            <Card rows testID="edited-play">
                <PlayRow step={step} misfit={row.misfit} nameOf={nameOf} />
            </Card>
            {lacksOut && (
                <Button
                    kind="tonal"
                    icon="plus"
                    label={t('corrections.addMissing')}
                    onPress={() => setGap({ turn: endOfHalf(game, row), runners: endOfHalf(game, row) })}
                />
            )}
            {accepted && (
                <Button
                    kind="tonal"
                    icon="check"
                    label={t(lacksOut ? 'corrections.endHalfHere' : 'corrections.accept')}
                    onPress={accept}
                />
            )}
            <View style={styles.actions}>
                <Button
                    kind="secondary"
                    compact
                    icon="playlist-plus"
                    label={t('corrections.insert')}
                    onPress={() => setGap({ turn: startOf(row), runners: step.id })}
                    style={styles.action}
                />
                <Button
                    kind="secondary"
                    compact
                    destructive
                    icon="trash-can-outline"
                    label={t('common.delete')}
                    onPress={remove}
                    style={styles.action}
                />
            </View>
            {result && <SectionLabel>{t('corrections.result')}</SectionLabel>}
            {result && <ResultChips value={result} onChoose={(chosen) => record(changeResult(step, chosen))} />}
            {panel && panel.variants.length + panel.runners.length > 0 && (
                <PlayChoices panel={panel} nameOf={numbered} onChoose={record} />
            )}
            {(hasPitches || step.play || step.runs.length > 0) && (
                <Card rows>
                    {result && <BatterPicker game={game} row={row} batterId={step.play?.batterId ?? UNASSIGNED} />}
                    <PitcherPicker game={game} row={row} />
                </Card>
            )}
            {hasPitches && <EarlierPitches row={row} onChoose={record} />}
            <Button label={t('common.done')} onPress={onClose} />
        </Frame>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    action: { flexGrow: 1 },
});

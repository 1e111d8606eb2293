import { INKS, isBlank, redoOnBoard, revertBoard, undoOnBoard, type Ink, type Tool } from '@rosinbook/shared/tactics';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppBar, AppBarAction, Screen } from '../../components/common';
import { BoardStage } from '../../components/tactics/BoardStage';
import { PlaybookColumn, PlaybookSheet } from '../../components/tactics/Playbook';
import { SaveButton } from '../../components/tactics/SaveButton';
import { TacticMenu } from '../../components/tactics/TacticMenu';
import { ToolDock } from '../../components/tactics/ToolDock';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useWideLayout } from '../../hooks/useWideLayout';
import { useAppDispatch } from '../../state/hooks';
import { selectBoard } from '../../state/tactics/selectors';
import { changeBoard, startNewTactic } from '../../state/tactics/thunks';
import { makeStyles } from '../../styles/theme';

// On iOS a line drawn to the right would swipe the screen away.
const NO_BACK_SWIPE = { gestureEnabled: false };

export function TacticsScreen(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const team = useActiveTeam();
    const { tactic, history } = useTeamSelector(selectBoard);
    const { width, height } = useWindowDimensions();
    const hasSideColumn = useWideLayout() && width > height;
    const [tool, setTool] = useState<Tool>('arrow');
    const [ink, setInk] = useState<Ink>('yellow');
    const [browsing, setBrowsing] = useState(false);
    const browse = (): void => setBrowsing(true);
    const stopBrowsing = (): void => setBrowsing(false);

    const title = tactic.name ?? t('tactics.title');
    const status = t(tactic.unsavedStrokes ? 'tactics.unsaved' : 'tactics.saved');
    const canRevert = tactic.name !== undefined && tactic.unsavedStrokes !== undefined;

    return (
        <Screen>
            <Stack.Screen options={NO_BACK_SWIPE} />
            <AppBar
                back
                title={title}
                subtitle={isBlank(tactic) ? team.name : status}
                titleAction={{ label: t('tactics.switchPlay', { name: title }), onPress: browse }}
                actions={
                    <>
                        <AppBarAction
                            icon="undo"
                            label={t('common.undo')}
                            disabled={history.past.length === 0}
                            onPress={() => dispatch(changeBoard(undoOnBoard))}
                        />
                        <AppBarAction
                            icon="redo"
                            label={t('common.redo')}
                            disabled={history.future.length === 0}
                            onPress={() => dispatch(changeBoard(redoOnBoard))}
                        />
                        <TacticMenu
                            tactic={tactic}
                            firstActions={[
                                { label: t('tactics.newPlay'), icon: 'plus', onPress: () => dispatch(startNewTactic()) },
                                canRevert && {
                                    label: t('tactics.revert'),
                                    icon: 'restore',
                                    onPress: () => dispatch(changeBoard(revertBoard)),
                                },
                            ]}
                        />
                    </>
                }
            />
            <View style={styles.columns}>
                <View style={styles.board}>
                    <BoardStage tactic={tactic} tool={tool} color={INKS[ink]} onBrowse={browse} />
                    <ToolDock tool={tool} ink={ink} onPickTool={setTool} onPickInk={setInk}>
                        <SaveButton tactic={tactic} />
                    </ToolDock>
                </View>
                {hasSideColumn && (
                    <View style={styles.side}>
                        <PlaybookColumn />
                    </View>
                )}
            </View>
            {browsing && <PlaybookSheet onClose={stopBrowsing} />}
        </Screen>
    );
}

const useStyles = makeStyles((palette) => ({
    columns: { flex: 1, flexDirection: 'row' },
    board: { flex: 1 },
    side: { width: 380, borderLeftWidth: 1, borderLeftColor: palette.hairline },
}));
